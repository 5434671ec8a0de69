import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import {drawPdfPages} from './drawPdfPages.js';

async function loadPages(uri, signal) {
  const response = await fetch(uri, {signal});
  return drawPdfPages(new Uint8Array(await response.arrayBuffer()));
}

export function PdfView({uri, page, style, onPage, onError}) {
  const scroller = useRef(null);

  const showPages = useEffectEvent(pages => {
    scroller.current?.replaceChildren(...pages);
    pages[page - 1]?.scrollIntoView({block: 'nearest'});
    onPage?.(page, pages.length);
  });

  const reportFailure = useEffectEvent(error => {
    if (error.name !== 'AbortError') {
      onError?.();
    }
  });

  useEffect(() => {
    const loading = new AbortController();
    loadPages(uri, loading.signal).then(
      pages => showPages(pages),
      error => reportFailure(error),
    );
    return () => loading.abort();
  }, [uri]);

  function reportPage() {
    const {children, scrollTop, scrollHeight, clientHeight} = scroller.current;
    const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPage?.(1 + Math.round(progress * (children.length - 1)), children.length);
  }

  return (
    <View style={style}>
      <div ref={scroller} className="system-pdf" onScroll={reportPage} />
    </View>
  );
}
