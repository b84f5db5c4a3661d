// Metro turns a font import into an asset id.
export default 1;
