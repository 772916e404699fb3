// The package's main entry needs Node streams or a browser canvas; its encoder needs neither.
declare module 'qrcode/lib/core/qrcode.js' {
  export { create } from 'qrcode'
}
