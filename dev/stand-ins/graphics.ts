/** A phone has Skia built in. A browser fetches it as WebAssembly, when the first chart needs it. */
export async function loadGraphics(): Promise<void> {
  // The folder's index shares code with the chart, and Metro fetches shared code at launch.
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
}
