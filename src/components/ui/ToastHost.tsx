import { clsx } from 'clsx';
import { useLayoutEffect } from 'react';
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
    <View
      className={clsx(
        'mx-5 min-h-12 flex-row items-center gap-2.5 self-stretch rounded-field border-2 border-page pl-3.5 pr-1',
        type === 'error' ? 'bg-danger-pressed' : 'bg-primary-pressed',
      )}
    >
      <Pressable onPress={() => Toast.hide()} className="flex-1 flex-row items-center gap-2.5">
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="inverse" />
        <Text role="alert" variant="label" weight="medium" tone="inverse" className="flex-1 py-3 pr-3">
          {text1}
        </Text>
      </Pressable>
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
  // ToastManager leaves its timer running when it unmounts.
  useLayoutEffect(() => () => Toast.hide(), []);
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
