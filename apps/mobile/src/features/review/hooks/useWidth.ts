import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's width, for a drawing that fills it. A covered screen measures 0 in a browser, which is ignored. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width || width)];
}
