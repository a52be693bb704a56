// Metro imports an asset as its numeric id.
export default 1;
