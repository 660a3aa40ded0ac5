// partysocket copies each frame into a MessageEvent, which React Native does not expose. Nothing reads the copy.
if (!('MessageEvent' in globalThis)) {
  Object.assign(globalThis, {MessageEvent: Event});
}
