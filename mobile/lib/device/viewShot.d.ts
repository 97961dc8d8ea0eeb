// The package's entry point needs findNodeHandle, which the web lacks, and its web module has no types.
declare module 'react-native-view-shot/src/RNViewShot.web' {
  const viewShot: Pick<typeof import('react-native-view-shot'), 'captureRef'>;
  export default viewShot;
}
