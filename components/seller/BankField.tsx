import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTranslation } from '@/contexts/language';
import { bankNames } from '@/i18n/bankNames';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ModalSheet } from '../ui/ModalSheet';
import { ScalePressable } from '../ui/ScalePressable';
import { TextField } from '../ui/TextField';
import { useFormField } from '../ui/useAppForm';

export function BankField() {
  const { language, translate } = useTranslation();
  const { value, setValue, error } = useFormField<string>();
  const [isListOpen, setIsListOpen] = useState(false);

  function openList() {
    void KeyboardController.dismiss();
    setIsListOpen(true);
  }

  function chooseBank(name: string) {
    setValue(name);
    setIsListOpen(false);
  }

  return (
    <>
      <TextField
        label={translate('sellerDetails.bankName')}
        placeholder={translate('sellerDetails.bankPlaceholder')}
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={setValue}
        trailing={
          <ScalePressable
            aria-label={translate('sellerDetails.chooseBank')}
            onPress={openList}
            className="-mr-3 size-11 items-center justify-center rounded-tile bg-control"
          >
            <Icon name="chevron-down" />
          </ScalePressable>
        }
      />
      {isListOpen && (
        <ModalSheet
          title={translate('sellerDetails.chooseBank')}
          message={translate('sellerDetails.otherBank')}
          onClose={() => setIsListOpen(false)}
        >
          <View className="flex-row flex-wrap gap-2">
            {bankNames.map(({ [language]: name }) => (
              <Button
                key={name}
                isCompact
                variant={name === value ? 'primary' : 'secondary'}
                label={name}
                onPress={() => chooseBank(name)}
                className="grow basis-[40%]"
              />
            ))}
          </View>
          <Button
            variant="on-tint"
            label={translate('common.cancel')}
            onPress={() => setIsListOpen(false)}
          />
        </ModalSheet>
      )}
    </>
  );
}
