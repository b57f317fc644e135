import { router } from 'expo-router';
import { View } from 'react-native';

import { EditorSkeleton } from '@/components/editor/EditorSkeleton';
import { PageEditor } from '@/components/editor/PageEditor';
import { ShareButton } from '@/components/page/ShareButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { usePageWithBlocks } from '@/hooks/editor/usePageWithBlocks';
import { useFlushOnBlur } from '@/hooks/editor/usePageWrites';
import { useSaveStatus } from '@/hooks/editor/useSaveStatus';

export default function PageEditorScreen() {
  const { translate } = useTranslation();
  const query = usePageWithBlocks();
  const editor = useEditorState(query.data?.blocks);
  const saveStatus = useSaveStatus();
  useFlushOnBlur();

  return (
    <Screen>
      <ScreenHeader
        title={translate('editor.header')}
        subtitle={query.data ? saveStatus : undefined}
        offlineMessage={translate(query.data ? 'editor.offline' : 'common.needsConnection')}
        actions={
          query.data && (
            <View className="flex-row gap-2">
              <IconButton
                icon="color-palette-outline"
                label={translate('editor.theme')}
                onPress={() => editor.setSheet({ type: 'theme' })}
              />
              <ShareButton isCompact handle={query.data.page.handle} />
            </View>
          )
        }
      />
      <QueryContent
        query={query}
        skeleton={<EditorSkeleton />}
        missing={
          <MessageState
            icon="storefront-outline"
            title={translate('editor.noPageTitle')}
            message={translate('editor.noPageMessage')}
          >
            <Button
              label={translate('sell.startSelling')}
              onPress={() => router.replace('/handle')}
            />
          </MessageState>
        }
      >
        {({ page, blocks }) => <PageEditor page={page} blocks={blocks} editor={editor} />}
      </QueryContent>
    </Screen>
  );
}
