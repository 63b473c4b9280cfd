export function prepareBarcodeDecoder() {}
