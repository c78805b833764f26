import { useEffect, useEffectEvent, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';

const RENDER_SCALE = 2;
const PAGE_GAP = 10;

let libraryPromise = null;

/** Draws every page with PDFium's WebAssembly build. It scrolls, but does not zoom. */
export function PdfView({ uri, password, style, onLoad, onPageChange, onError }) {
  const [pages, setPages] = useState([]);
  const [size, setSize] = useState({ width: 0, height: 0 });

  const showPages = useEffectEvent((renderedPages) => {
    setPages(renderedPages);
    onLoad(renderedPages.length);
  });
  const reportError = useEffectEvent(({ message }) =>
    onError(/password/i.test(message) ? 'password' : 'unreadable'),
  );
  useEffect(() => {
    renderPages(uri, password).then(
      (renderedPages) => showPages(renderedPages),
      (error) => reportError(error),
    );
  }, [uri, password]);

  function reportPageNumber({ nativeEvent: { contentOffset, contentSize } }) {
    const scrollRatio = contentOffset.y / (contentSize.height - size.height);
    onPageChange(1 + Math.round(scrollRatio * (pages.length - 1)));
  }

  return (
    <ScrollView
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onScroll={reportPageNumber}
      scrollEventThrottle={50}
      style={style}
      contentContainerStyle={styles.pages}
    >
      {pages.map(({ imageUri, aspectRatio }, index) => (
        <Image
          key={index}
          source={{ uri: imageUri }}
          style={{ aspectRatio, width: Math.min(size.width, size.height * aspectRatio) }}
        />
      ))}
    </ScrollView>
  );
}

/** Loads PDFium once, and on demand because it weighs 5 MB. */
export function loadPdfLibrary() {
  libraryPromise ??= import('@hyzyla/pdfium/browser/base64').then(({ PDFiumLibrary }) =>
    PDFiumLibrary.init({ disableBase64Warning: true }),
  );
  return libraryPromise;
}

async function renderPages(uri, password) {
  const library = await loadPdfLibrary();
  const response = await fetch(uri);
  const pdf = await library.loadDocument(new Uint8Array(await response.arrayBuffer()), password);
  const pages = [];
  for (const page of pdf.pages()) {
    const { data, width, height } = await page.render({ scale: RENDER_SCALE, render: 'bitmap' });
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
    pages.push({ imageUri: canvas.toDataURL(), aspectRatio: width / height });
  }
  pdf.destroy();
  return pages;
}

const styles = StyleSheet.create({
  pages: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: PAGE_GAP },
});
