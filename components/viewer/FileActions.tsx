import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { setFileExtension } from '@/domain/fileNames';
import { formatFileSize } from '@/domain/files';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { toast } from '@/services/toast';

import { ToolbarButton } from './ToolbarButton';
import type { ViewerProps } from './ViewerProps';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

/** On iOS, expo-print reads the whole file into memory. */
const MAX_PRINT_BYTES = 100 * BYTES_PER_MEGABYTE;

type FileProps = Pick<ViewerProps, 'file' | 'uri'>;

interface FileActionButtonProps {
  Control: typeof IconButton | typeof ToolbarButton;
  icon: IconName;
  label: string;
  runAction: () => Promise<void>;
}

function FileActionButton({ Control, icon, label, runAction }: FileActionButtonProps) {
  const { colors } = useAppearance();
  const { translateError } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: runAction,
    onError: (error) => toast.error(translateError(error)),
  });

  if (isPending)
    return <ActivityIndicator aria-label={label} color={colors.accent} className="size-10" />;
  return <Control icon={icon} label={label} onPress={mutate} />;
}

export function ShareFileButton({ file: { fileName, contentType }, uri }: FileProps) {
  const { translate } = useTranslation();
  const { shareDownloadedFile } = useServices().fileSharer;
  const sharedFile = { uri, contentType, fileName: setFileExtension(fileName, contentType) };

  return (
    <FileActionButton
      Control={IconButton}
      icon="share-outline"
      label={translate('common.share')}
      runAction={() => shareDownloadedFile(sharedFile)}
    />
  );
}

export function PrintButton({ file, uri, hasPassword }: FileProps & { hasPassword: boolean }) {
  const { translate } = useTranslation();
  const { printPdf } = useServices().fileSharer;

  async function printFile() {
    // Neither system's print service asks for a password.
    if (hasPassword) toast.error(translate('viewer.printLocked'));
    else if (file.bytes > MAX_PRINT_BYTES)
      toast.error(translate('viewer.printTooLarge', { size: formatFileSize(MAX_PRINT_BYTES) }));
    else await printPdf(uri);
  }

  return (
    <FileActionButton
      Control={ToolbarButton}
      icon="print-outline"
      label={translate('viewer.print')}
      runAction={printFile}
    />
  );
}
