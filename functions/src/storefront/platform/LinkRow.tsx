/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Icon, type IconName } from '../components/Icon';

export function LinkRow({ url, icon, label }: { url: string; icon: IconName; label: string }) {
  return (
    <a class="card row block" href={url}>
      <span class="tile">
        <Icon name={icon} />
      </span>
      <span class="strong grow">{label}</span>
      <Icon name="chevron-forward" size={16} />
    </a>
  );
}
