import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_QUANTITY } from '@/domain/airKits';
import { playSelectionHaptic } from '@/services/haptics';

interface QuantityStepperProps {
  /** The plant's name, for the accessibility labels. */
  name: string;
  /** At 0 only the increment button shows; at 1 the decrement button reads as a removal. */
  quantity: number;
  onIncrement: () => void;
  onDecrement: () => void;
}

export function QuantityStepper({ name, quantity, onIncrement, onDecrement }: QuantityStepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full bg-fill">
      {quantity > 0 && (
        <>
          <StepButton
            icon={quantity === 1 ? 'trash-outline' : 'remove'}
            label={t(quantity === 1 ? 'airKits.removePlant' : 'airKits.decrease', { name })}
            onPress={onDecrement}
          />
          <Text
            variant="label"
            aria-label={t('airKits.quantity', { name, quantity })}
            aria-live="polite"
            className="min-w-5 text-center"
          >
            {quantity}
          </Text>
        </>
      )}
      <StepButton
        icon="add"
        label={t(quantity === 0 ? 'airKits.addPlant' : 'airKits.increase', { name })}
        disabled={quantity >= MAX_QUANTITY}
        onPress={onIncrement}
      />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-disabled"
    >
      <View className={disabled ? 'opacity-30' : 'opacity-100'}>
        <Icon name={icon} size={18} color="primary" />
      </View>
    </Pressable>
  );
}
