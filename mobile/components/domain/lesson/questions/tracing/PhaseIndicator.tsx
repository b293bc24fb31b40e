import IconEye from '@tabler/icons-react-native/IconEye';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconRoute from '@tabler/icons-react-native/IconRoute';
import clsx from 'clsx';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';

const PHASES = [
  ['watch', IconEye],
  ['trace', IconRoute],
  ['write', IconPencil],
] as const;

export function PhaseIndicator({ phase }: { phase: (typeof PHASES)[number][0] }) {
  const { t } = useTranslation();
  return (
    <InterfaceView testID={`tracing-phase-${phase}`} className="flex-row justify-center gap-1">
      {PHASES.map(([name, icon]) => {
        const color = name === phase ? 'white' : 'muted';
        return (
          <View
            key={name}
            aria-hidden={name !== phase}
            className={clsx('flex-row items-center gap-1 rounded-full px-2.5', name === phase && 'bg-accent')}
          >
            <Icon icon={icon} color={color} size={20} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1}>
              {t(`questions.tracing.phases.${name}`)}
            </Text>
          </View>
        );
      })}
    </InterfaceView>
  );
}
