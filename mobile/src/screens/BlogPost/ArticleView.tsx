import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { SERVER_URL } from '../../lib/serverAddress';

/** The page's own address, which its links and pictures are relative to. */
const PAGE_URL = `${SERVER_URL}/`;

export interface ArticleViewProps {
  title: string;
  html: string;
  /** Gets the whole address. The view itself never leaves the article. */
  onLink: (url: string) => void;
}

export function ArticleView({ title, html, onLink }: ArticleViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html, baseUrl: PAGE_URL }}
      javaScriptEnabled={false}
      // Otherwise the library opens some links by itself.
      originWhitelist={['*']}
      allowsLinkPreview={false}
      // The page already follows the phone's text size.
      textZoom={100}
      onShouldStartLoadWithRequest={({ url }) => {
        // iOS also asks before it loads the article itself.
        if (url === PAGE_URL || url === 'about:blank') {
          return true;
        }
        onLink(url);
        return false;
      }}
    />
  );
}
