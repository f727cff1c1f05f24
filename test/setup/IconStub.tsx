// Stands in for every icon. Icons are decorative, and their SVG trees are slow to render and query.
export default function IconStub() {
  return null;
}
