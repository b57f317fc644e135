import { revalidateLogic } from '@tanstack/react-form';
import { Keyboard, View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { signUpSchema, type User } from '@/domain/account';
import { toast } from '@/services/toast';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, CardDivider } from '../ui/Card';
import { LeaveConfirmation } from '../ui/LeaveConfirmation';
import { RefusedWriteNotice } from '../ui/RefusedWriteNotice';
import { UnsentBadge } from '../ui/UnsentBadge';
import { useAppForm } from '../ui/useAppForm';

const profileSchema = signUpSchema.pick({ displayName: true });

export function ProfileCard({ user }: { user: User }) {
  const { translate } = useTranslation();
  const { writeQueue } = useSession();
  const isOnline = useIsOnline();
  const form = useAppForm({
    defaultValues: { displayName: user.displayName },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: profileSchema },
    onSubmit: ({ value, formApi }) => {
      const changes = profileSchema.parse(value);
      writeQueue.enqueue({ type: 'updateUser', changes });
      formApi.reset(changes);
      Keyboard.dismiss();
      toast.success(translate(isOnline ? 'settings.saved' : 'common.savedOffline'));
    },
  });
  const submitForm = () => void form.handleSubmit();

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={user.displayName} size={52} />
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="detail" color="secondary" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
        <UnsentBadge resource="user" />
      </View>
      <CardDivider />
      <form.AppField name="displayName">
        {(field) => (
          <field.TextField
            label={translate('auth.displayName')}
            hint={translate('auth.displayNameHint')}
            icon="person-outline"
            autoComplete="name"
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
      <RefusedWriteNotice resource="user" />
      <form.Subscribe selector={(state) => state.isDefaultValue}>
        {(isUnchanged) => (
          <>
            {!isUnchanged && <Button label={translate('common.save')} onPress={submitForm} />}
            <LeaveConfirmation
              isRequired={!isUnchanged}
              message={translate('settings.leaveMessage')}
            />
          </>
        )}
      </form.Subscribe>
    </Card>
  );
}
