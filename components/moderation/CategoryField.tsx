import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { type ReportCategory, reportCategorySchema } from '@/domain/report';

import { ChoiceChips } from '../ui/ChoiceChips';
import { FieldMessage } from '../ui/FieldMessage';
import { useFormField } from '../ui/useAppForm';

export function CategoryField() {
  const { translate } = useTranslation();
  const { value, setValue, error } = useFormField<ReportCategory | null>();

  return (
    <View className="gap-2">
      <ChoiceChips
        role="radio"
        label={translate('moderation.category')}
        values={reportCategorySchema.options}
        selectedValues={value ? [value] : []}
        getLabel={(category) => translate(`moderation.${category}`)}
        onPress={setValue}
      />
      <FieldMessage error={error} />
    </View>
  );
}
