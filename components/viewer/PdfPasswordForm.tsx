import { useState } from 'react';

import { useTranslation } from '@/contexts/language';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { ScrollContent } from '../ui/ScrollContent';
import { TextField } from '../ui/TextField';

interface PdfPasswordFormProps {
  isPasswordWrong: boolean;
  onSubmit: (password: string) => void;
}

export function PdfPasswordForm({ isPasswordWrong, onSubmit }: PdfPasswordFormProps) {
  const { translate } = useTranslation();
  const [password, setPassword] = useState('');
  const submitPassword = () => onSubmit(password);

  return (
    <ScrollContent
      footer={
        <Button
          label={translate('viewer.open')}
          isDisabled={password === ''}
          onPress={submitPassword}
        />
      }
    >
      <Card>
        <IconRow
          icon="lock-closed-outline"
          tone="warning"
          title={translate('viewer.lockedTitle')}
          detail={translate('viewer.lockedMessage')}
        />
      </Card>
      {/* Not a secure field, because that disables the Korean keyboard on iOS. */}
      <TextField
        label={translate('viewer.password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        error={isPasswordWrong ? translate('viewer.wrongPassword') : undefined}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
    </ScrollContent>
  );
}
