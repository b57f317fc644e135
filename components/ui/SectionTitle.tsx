import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="heading" className="pt-2">
      {title}
    </AppText>
  );
}
