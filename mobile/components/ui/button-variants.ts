import type { ColorName } from '@/lib/theme';

export const BUTTON_VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'white' },
  accent: { className: 'border-accent bg-accent', color: 'white' },
  danger: { className: 'border-danger bg-danger', color: 'white' },
  gold: { className: 'border-gold-border bg-gold-background', color: 'gold-text' },
  outline: { className: 'border-border bg-card', color: 'foreground' },
  link: { className: 'border-transparent bg-transparent', color: 'primary-text' },
  quiet: { className: 'border-transparent bg-transparent', color: 'muted' },
  header: { className: 'border-transparent bg-header-control', color: 'white' },
  headerSelected: { className: 'border-white bg-white', color: 'ink' },
  viewer: { className: 'border-transparent bg-viewer-control', color: 'white' },
  disabled: { className: 'border-border bg-border', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
