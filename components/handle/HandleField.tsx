import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import type { HandleAvailability } from '@/hooks/page/useHandleAvailability';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

interface HandleFieldProps {
  value: string;
  availability: HandleAvailability;
  onChangeText: (value: string) => void;
  onRetry: () => void;
  onSubmit: () => void;
}

export function HandleField({
  value,
  availability,
  onChangeText,
  onRetry,
  onSubmit,
}: HandleFieldProps) {
  const { colors } = useAppearance();
  const { translate, translateError } = useTranslation();
  const { status } = availability;

  function getError() {
    if (availability.status === 'invalid') return translate(`validation.${availability.code}`);
    return status === 'unavailable' ? translate('errors.handle-unavailable') : undefined;
  }

  function getHint() {
    const hasOwnHint = status === 'available' || status === 'checking' || status === 'current';
    return translate(hasOwnHint ? `handle.${status}` : 'handle.hint');
  }

  return (
    <View className="gap-3">
      <TextField
        label={translate('handle.label')}
        prefix="@"
        value={value}
        hint={getHint()}
        error={getError()}
        autoFocus={status === 'empty'}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        trailing={
          <>
            {status === 'checking' && <ActivityIndicator color={colors.secondary} />}
            {status === 'available' && <Icon name="checkmark-circle" size={22} color="accent" />}
            {getError() && <Icon name="close-circle" size={22} color="danger" />}
          </>
        }
      />
      {availability.status === 'failed' && (
        <Notice
          tone="danger"
          message={translate('handle.checkFailed', { reason: translateError(availability.error) })}
        >
          <Button isCompact variant="on-tint" label={translate('common.retry')} onPress={onRetry} />
        </Notice>
      )}
    </View>
  );
}
