/** A phone has Skia built in. A browser fetches it as WebAssembly, when the first chart needs it. */
export async function loadGraphics(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
}
