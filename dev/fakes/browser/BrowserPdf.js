import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {PASSWORD_MESSAGE} from '../modules/fakePdf';

const PAGE_WIDTH_PX = 1200;
const SCROLLER_STYLE = {position: 'absolute', inset: 0, overflow: 'auto'};
const PAGE_STYLE = {display: 'block', marginBottom: 10};

const renderPage = async page => {
  const scale = PAGE_WIDTH_PX / page.getViewport({scale: 1}).width;
  const viewport = page.getViewport({scale});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvasContext: canvas.getContext('2d'), viewport}).promise;
  return canvas.toDataURL();
};

const renderPages = async uri => {
  const pdfjs = await import('pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const data = await (await fetch(uri)).arrayBuffer();
  const loadingTask = pdfjs.getDocument({data});
  try {
    const pdf = await loadingTask.promise;
    const pageUrls = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pageUrls.push(await renderPage(await pdf.getPage(pageNumber)));
    }
    return pageUrls;
  } finally {
    await loadingTask.destroy();
  }
};

/** Fake of react-native-pdf that draws the pages with PDF.js. */
const BrowserPdf = ({
  source,
  scale,
  style,
  onLoadComplete,
  onPageChanged,
  onError,
}) => {
  const [pageUrls, setPageUrls] = useState([]);

  const handleLoad = useEffectEvent(urls => {
    setPageUrls(urls);
    onLoadComplete(urls.length);
    onPageChanged(1, urls.length);
  });

  const handleError = useEffectEvent(error =>
    onError(
      error.name === 'PasswordException' ? new Error(PASSWORD_MESSAGE) : error,
    ),
  );

  useEffect(() => {
    let isCurrent = true;
    renderPages(source.uri).then(
      urls => isCurrent && handleLoad(urls),
      error => isCurrent && handleError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [source.uri]);

  const handleScroll = ({currentTarget}) => {
    const {scrollTop, scrollHeight, clientHeight} = currentTarget;
    const scrollRatio = scrollTop / Math.max(1, scrollHeight - clientHeight);
    const pageIndex = Math.round(scrollRatio * (pageUrls.length - 1));
    onPageChanged(pageIndex + 1, pageUrls.length);
  };

  return (
    <View style={style}>
      <div tabIndex={0} style={SCROLLER_STYLE} onScroll={handleScroll}>
        {pageUrls.map((url, index) => (
          <img
            key={index}
            src={url}
            alt={`PDF page ${index + 1}`}
            style={{...PAGE_STYLE, width: `${scale * 100}%`}}
          />
        ))}
      </div>
    </View>
  );
};

export default BrowserPdf;
