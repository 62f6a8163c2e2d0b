/** Metro turns an imported asset into a handle that Expo's modules accept. */
declare module "*.ttf" {
  const asset: number;
  export default asset;
}
