import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import type { ToastAction } from '@/services/toast';

import { Icon } from './Icon';
import { Text } from './Text';

const TOP_BAR_HEIGHT = 56;

interface ToastContentProps {
  type: string;
  text1?: string;
  props?: { action?: ToastAction };
}

function renderToast({ type, text1, props }: ToastContentProps) {
  const action = props?.action;
  return (
    <View className="pointer-events-auto mx-5 min-h-12 flex-row items-center gap-2.5 rounded-tile bg-ink pl-4 pr-1">
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="inverse" />
      <Text role="alert" variant="label" weight="medium" tone="inverse" className="shrink py-3 pr-3">
        {text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          className="min-h-11 justify-center px-3 active:opacity-60"
        >
          <Text variant="label" tone="inverse" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={{ success: renderToast, error: renderToast }}
      position="top"
      topOffset={insets.top + TOP_BAR_HEIGHT}
      useModal={false}
      showProgressBar={false}
    />
  );
}
