// One host element in place of an icon's tree of SVG components.
export default 'Icon';
