import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  isSmall?: boolean;
}

export function TextLink({ label, onPress, isSmall = false }: TextLinkProps) {
  return (
    <ScalePressable role="link" onPress={() => onPress()} className="min-h-11 justify-center">
      <AppText variant={isSmall ? 'label' : 'strong'} color="accent">
        {label}
      </AppText>
    </ScalePressable>
  );
}
