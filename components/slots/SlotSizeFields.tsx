import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { slotSizeSchema } from '@/hooks/slots/slotFormValues';

import { withFieldGroup } from '../ui/useAppForm';

/** The `minutes` and `capacity` fields of the enclosing form. */
export const SlotSizeFields = withFieldGroup({
  defaultValues: { minutes: '', capacity: '' },
  props: { isLengthLocked: false },
  render: function SlotSizeRow({ group, isLengthLocked }) {
    const { translate } = useTranslation();
    const names = isLengthLocked ? (['capacity'] as const) : (['minutes', 'capacity'] as const);

    return (
      <View className="flex-row gap-3">
        {names.map((name) => (
          <View key={name} className="flex-1">
            <group.AppField name={name} validators={{ onSubmit: slotSizeSchema.shape[name] }}>
              {(field) => (
                <field.TextField label={translate(`slots.${name}`)} inputMode="numeric" />
              )}
            </group.AppField>
          </View>
        ))}
      </View>
    );
  },
});
