/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Icon, type IconName } from '../components/Icon';

export function LinkCard(props: { href: string; icon: IconName; title: string; detail: string }) {
  return (
    <a class="card row link-card" href={props.href} rel="nofollow ugc noopener">
      <span class="tile">
        <Icon name={props.icon} />
      </span>
      <div class="grow">
        <p class="strong">{props.title}</p>
        <p class="detail">{props.detail}</p>
      </div>
      <Icon name="chevron-forward" size={18} />
    </a>
  );
}
