import { useTranslation } from '@/contexts/language';

import { getFieldNameKey } from './formSteps';
import { useProductFormContext } from './productFormContext';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { ModalSheet } from '../ui/ModalSheet';
import { ScalePressable } from '../ui/ScalePressable';

/** Lists everything that is missing or invalid. Each row opens its field. */
export function ProblemSheet() {
  const { translate } = useTranslation();
  const { values, navigation, submission } = useProductFormContext();
  const { problems, closeProblemList } = submission;

  return (
    <ModalSheet
      title={translate('productForm.problemsTitle', { count: problems.length })}
      message={translate('productForm.problemsMessage')}
      onClose={closeProblemList}
    >
      {problems.map(({ field, messageKey }) => (
        <ScalePressable
          key={`${field}/${messageKey}`}
          className="py-1"
          onPress={() => {
            closeProblemList();
            navigation.openField(field);
          }}
        >
          <IconRow
            icon="alert-circle-outline"
            tone="danger"
            title={translate(getFieldNameKey(field, values.type))}
            detail={translate(messageKey)}
          >
            <Icon name="chevron-forward" color="secondary" />
          </IconRow>
        </ScalePressable>
      ))}
    </ModalSheet>
  );
}
