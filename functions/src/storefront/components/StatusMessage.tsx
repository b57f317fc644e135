/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Icon, type IconName } from './Icon';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  body: string;
}

export function StatusMessage({ icon, title, body }: StatusMessageProps) {
  return (
    <header class="centered">
      <span class={icon === 'checkmark' ? 'emblem success' : 'emblem'}>
        <Icon name={icon} size={40} />
      </span>
      <h1>{title}</h1>
      <p class="muted">{body}</p>
    </header>
  );
}
