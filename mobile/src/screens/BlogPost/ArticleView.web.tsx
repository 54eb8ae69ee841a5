import type { ReactElement, SyntheticEvent } from 'react';
import type { ArticleViewProps } from './ArticleView';

const FRAME = { flex: 1, border: 0 };

/** The sandbox runs no script. It shares our origin only so that this code can see its links. */
export function ArticleView({ title, html, onLink }: ArticleViewProps): ReactElement {
  const watchLinks = ({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void =>
    currentTarget.contentDocument?.querySelectorAll('a').forEach(link => {
      // Safari calls no listener in such a frame, and opens a new tab instead.
      link.target = '_blank';
      link.onclick = event => {
        event.preventDefault();
        onLink(link.href);
      };
    });
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      onLoad={watchLinks}
      style={FRAME}
    />
  );
}
