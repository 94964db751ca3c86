import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { DOMParser, onErrorStopParsing, XMLSerializer, type Element, type Node } from '@xmldom/xmldom';
import { PDFStream, type PDFDocument } from 'pdf-lib';
import { setEntries, valueAt } from './objects';
import { decodeStream } from './streams';

const NAMESPACES = {
  rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  dc: 'http://purl.org/dc/elements/1.1/',
  pdf: 'http://ns.adobe.com/pdf/1.3/',
  pdfx: 'http://ns.adobe.com/pdfx/1.3/',
  xmp: 'http://ns.adobe.com/xap/1.0/',
  photoshop: 'http://ns.adobe.com/photoshop/1.0/',
  pdfaid: 'http://www.aiim.org/pdfa/ns/id/',
  pdfuaid: 'http://www.aiim.org/pdfua/ns/id/',
};

/** Matched by namespace, whatever prefix the file gives that. */
export type XmpProperty = `${keyof typeof NAMESPACES}:${string}`;

/** Plain text, or the kind of list that holds the values. */
export type XmpForm = 'Text' | 'Alt' | 'Seq' | 'Bag';

/** The rdf:RDF element. */
export type Xmp = Element;

const PACKET_START = '<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?><x:xmpmeta xmlns:x="adobe:ns:meta/">';
const PACKET_END = '</x:xmpmeta><?xpacket end="w"?>';

function namespaceOf(property: XmpProperty): string {
  return NAMESPACES[property.split(':')[0] as keyof typeof NAMESPACES];
}

function isNamed(node: Node, property: XmpProperty): boolean {
  return node.namespaceURI === namespaceOf(property) && node.localName === property.split(':')[1];
}

function descriptionsIn(xmp: Xmp): Element[] {
  return [...xmp.children].filter((child) => isNamed(child, 'rdf:Description'));
}

function append(parent: Element, property: XmpProperty, text?: string): Element {
  const child = parent.ownerDocument!.createElementNS(namespaceOf(property), property);
  if (text) child.textContent = text;
  parent.appendChild(child);
  return child;
}

/** Null if the document has none, or none that can be read. */
export function readXmp({ catalog }: PDFDocument): Xmp | null {
  const stream = valueAt(catalog, 'Metadata');
  if (!(stream instanceof PDFStream)) return null;
  try {
    const bytes = decodeStream(stream);
    const packet = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8').decode(bytes);
    const unpadded = packet.slice(packet.indexOf('<'), packet.lastIndexOf('>') + 1);
    const xml = new DOMParser({ onError: onErrorStopParsing }).parseFromString(unpadded, 'text/xml');
    return xml.getElementsByTagNameNS(NAMESPACES.rdf, 'RDF').item(0);
  } catch {
    return null;
  }
}

/** Rewrites the document's XMP, if it has any. One that cannot be read is dropped, since it cannot be changed. */
export function editXmp(doc: PDFDocument, change: (xmp: Xmp) => void): void {
  const xmp = readXmp(doc);
  if (!xmp) return setEntries(doc.catalog, { Metadata: undefined });
  change(xmp);
  const packet = new TextEncoder().encode(PACKET_START + new XMLSerializer().serializeToString(xmp) + PACKET_END);
  const stream = doc.context.stream(packet, { Type: 'Metadata', Subtype: 'XML' });
  setEntries(doc.catalog, { Metadata: doc.context.register(stream) });
}

/** A property may be an attribute, an element with text, or an element with a list. */
export function xmpValues(xmp: Xmp, property: XmpProperty): string[] {
  const nodes = descriptionsIn(xmp).flatMap((description): Node[] => [
    ...[...description.attributes].filter((attribute) => isNamed(attribute, property)),
    ...[...description.children]
      .filter((child) => isNamed(child, property))
      .flatMap((child) =>
        child.children.length > 0 ? [...child.getElementsByTagNameNS(NAMESPACES.rdf, 'li')] : child,
      ),
  ]);
  return nodes.map((node) => (node.textContent ?? '').trim()).filter(Boolean);
}

export function removeFromXmp(xmp: Xmp, properties: XmpProperty[]): void {
  const isRemoved = (node: Node): boolean => properties.some((property) => isNamed(node, property));
  for (const description of descriptionsIn(xmp)) {
    [...description.attributes].filter(isRemoved).forEach((attribute) => description.removeAttributeNode(attribute));
    [...description.children].filter(isRemoved).forEach((child) => description.removeChild(child));
  }
}

/** With no values, the property is only removed. */
export function setInXmp(xmp: Xmp, property: XmpProperty, form: XmpForm, values: string[]): void {
  removeFromXmp(xmp, [property]);
  if (!values.some(Boolean)) return;
  const description = descriptionsIn(xmp)[0] ?? append(xmp, 'rdf:Description');
  if (form === 'Text') return void append(description, property, values[0]);
  const list = append(append(description, property), `rdf:${form}`);
  const items = values.map((value) => append(list, 'rdf:li', value));
  if (form === 'Alt') items[0].setAttribute('xml:lang', 'x-default');
}
