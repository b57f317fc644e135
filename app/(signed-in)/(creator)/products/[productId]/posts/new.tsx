import { useLocalSearchParams } from 'expo-router';

import { MembershipScreen } from '@/components/posts/MembershipScreen';
import { PostForm } from '@/components/posts/PostForm';
import { useTranslation } from '@/contexts/language';

export default function NewPostScreen() {
  const { translate } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();

  return (
    <MembershipScreen productId={productId} title={translate('posts.newHeader')}>
      <PostForm productId={productId} />
    </MembershipScreen>
  );
}
