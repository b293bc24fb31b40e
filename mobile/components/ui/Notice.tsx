import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import clsx from 'clsx';
import { InterfaceView } from '@/components/layout/InterfaceView';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  danger: { className: 'border-danger-border bg-danger-background', icon: IconAlertCircle },
  gold: { className: 'border-gold-border bg-gold-background', icon: IconInfoCircle },
  success: { className: 'border-success-border bg-success-background', icon: IconCircleCheck },
};

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  testID?: string;
}

export function Notice({ message, tone = 'danger', testID }: NoticeProps) {
  useAnnouncement(message);
  return (
    <InterfaceView
      testID={testID}
      role="alert"
      className={clsx('flex-row items-center gap-2 rounded-md border p-3', TONES[tone].className)}
    >
      <Icon icon={TONES[tone].icon} color={`${tone}-text`} />
      <Text color={`${tone}-text`} className="flex-1">
        {message}
      </Text>
    </InterfaceView>
  );
}
