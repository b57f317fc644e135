/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';

interface HomeSectionProps {
  /** The fragment that links to the section, and the selector of its styles. */
  id: string;
  title: string;
  subtitle: string;
  children: Child;
}

export function HomeSection({ id, title, subtitle, children }: HomeSectionProps) {
  return (
    <section id={id} class="band">
      <header class="centered">
        <h2>{title}</h2>
        <p class="muted">{subtitle}</p>
      </header>
      {children}
    </section>
  );
}
