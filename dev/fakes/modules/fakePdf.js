import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {formatBytes} from '../bytes';

export const PASSWORD_MESSAGE = 'Password required or incorrect password.';

/** Fake of react-native-pdf that inspects the file and draws nothing. */
export const createFakePdf = disk => {
  const FakePdf = ({source, style, onLoadComplete, onPageChanged, onError}) => {
    const loadDocument = useEffectEvent(uri => {
      const content = formatBytes(disk.readBytes(uri), 'ascii');
      if (!content.startsWith('%PDF-')) {
        onError(new Error(`Load pdf failed. path=${uri}`));
      } else if (content.includes('/Encrypt')) {
        onError(new Error(PASSWORD_MESSAGE));
      } else {
        const pageCount = Number(content.match(/\/Count (\d+)/)?.[1] ?? 1);
        onLoadComplete(pageCount);
        onPageChanged(1, pageCount);
      }
    });

    useEffect(() => {
      loadDocument(source.uri);
    }, [source.uri]);

    return <View style={style} />;
  };

  return FakePdf;
};
