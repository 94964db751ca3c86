import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

const text = PDFString.of;

/** Whatever belongs to page n holds this word, followed by the kind of thing that it is. */
export const markOf = (n, marker = 'Leaf') => `${marker}${n}x`;

export const MARKED_PARTS = [
  'Text',
  'Form',
  'Nested',
  'Pattern',
  'Glyph',
  'Mask',
  'Layer',
  'Note',
  'Reply',
  'Value',
  'Look',
  'Alt',
  'Bookmark',
  'Target',
  'Label',
  'Story',
];

function addDrawings({ add, stream, resources, shared, layers }, n, mark) {
  const show = (words, y) => `BT /F1 12 Tf 20 ${y} Td (${words}) Tj ET`;
  const form = { Subtype: 'Form', BBox: [0, 0, 300, 400] };
  const offer = (kind, name, ref) => resources.lookup(PDFName.of(kind)).set(PDFName.of(name), ref);
  offer('XObject', `Form ${n}`, stream(`${show(`${mark}Form`, 340)} /Nested${n} Do`, { ...form, Resources: shared }));
  offer(
    'XObject',
    `Nested${n}`,
    stream(`${show(`${mark}Nested`, 320)} /Pattern cs /P${n} scn 20 200 40 40 re f`, form),
  );
  const tiling = { PatternType: 1, PaintType: 1, TilingType: 1, BBox: [0, 0, 9, 9], XStep: 9, YStep: 9 };
  offer('Pattern', `P${n}`, stream(`%${mark}Pattern\n1 0 0 rg 0 0 ${n} 5 re f`, { ...tiling, Resources: shared }));
  const glyph = stream(`9 0 d0 %${mark}Glyph\n0 0 9 ${n} re f`);
  offer(
    'Font',
    `T${n}`,
    add({
      Type: 'Font',
      Subtype: 'Type3',
      FontBBox: [0, 0, 9, 9],
      FontMatrix: [0.1, 0, 0, 0.1, 0, 0],
      CharProcs: { a: glyph },
      Encoding: { Differences: [97, 'a'] },
      FirstChar: 97,
      LastChar: 97,
      Widths: [9],
      Resources: shared,
    }),
  );
  const mask = stream(`%${mark}Mask\n1 g 100 200 ${10 * n} 20 re f`, {
    ...form,
    Resources: shared,
    Group: { S: 'Transparency', CS: 'DeviceGray' },
  });
  offer('ExtGState', `G${n}`, add({ SMask: { S: 'Luminosity', G: mask } }));
  layers.push(add({ Type: 'OCG', Name: text(`${mark}Layer`) }));
  offer('Properties', `L${n}`, layers.at(-1));
  // The break between the two streams falls between a name and its operator.
  return [
    stream(`/P <</MCID 0>> BDC ${show(`${mark}Text`, 360)} EMC q /Form#20${n} % a comment\n`),
    stream(
      `Do Q BT /T${n} 20 Tf 20 150 Td (a) Tj ET /OC /L${n} BDC 200 20 50 50 re f EMC /G${n} gs 100 200 99 40 re f`,
    ),
  ];
}

function addAnnotations({ context, add, stream, shared, pages, group, widgets }, n, mark) {
  const on = (Subtype, y) => ({ Subtype, P: pages[n - 1], Rect: [200, y, 280, y + 20] });
  const next = (n % pages.length) + 1;
  const note = context.nextRef();
  const popup = add({ ...on('Popup', 300), Parent: note });
  context.assign(note, context.obj({ ...on('Text', 300), Contents: text(`${mark}Note`), Popup: popup }));
  const look = stream(`BT /F1 9 Tf 2 5 Td (${mark}Look) Tj ET`, {
    Subtype: 'Form',
    BBox: [0, 0, 80, 20],
    Resources: shared,
  });
  widgets.push(
    add({ ...on('Widget', 120), FT: 'Tx', T: text(`f${n}`), V: text(`${mark}Value`), Parent: group, AP: { N: look } }),
  );
  return [
    add({ ...on('Link', 360), Dest: text(`${mark.replace(/\d+x$/, `${next}x`)}Target`) }),
    context.obj({ ...on('Link', 330), A: { S: 'GoTo', D: [pages[0], 'Fit'] } }),
    note,
    popup,
    add({ ...on('Text', 270), IRT: note, Contents: text(`${mark}Reply`) }),
    widgets.at(-1),
  ];
}

function addOutline({ context, pages }, marks) {
  const [root, ...items] = [0, ...pages].map(() => context.nextRef());
  // The first page's bookmark holds the others.
  items.forEach((ref, index) => {
    const links =
      index === 0
        ? { Parent: root, First: items[1], Last: items[1] && items.at(-1), Count: items.length - 1 }
        : { Parent: items[0], Prev: index > 1 ? items[index - 1] : undefined, Next: items[index + 1] };
    context.assign(ref, context.obj({ Title: text(`${marks[index]}Bookmark`), Dest: [pages[index], 'Fit'], ...links }));
  });
  context.assign(root, context.obj({ First: items[0], Last: items[0] }));
  return root;
}

function addStructure({ context, add, pages }, marks) {
  const [root, body] = [context.nextRef(), context.nextRef()];
  const tags = pages.map((Pg, index) => add({ S: 'Figure', P: body, Pg, K: 0, Alt: text(`${marks[index]}Alt`) }));
  context.assign(body, context.obj({ S: 'Document', P: root, K: tags, T: text(marks.join(' ')) }));
  const ParentTree = { Nums: tags.flatMap((tag, index) => [index, [tag]]) };
  context.assign(root, context.obj({ Type: 'StructTreeRoot', K: body, ParentTree }));
  return root;
}

function addStory({ context }, P, mark) {
  const [thread, bead] = [context.nextRef(), context.nextRef()];
  context.assign(thread, context.obj({ F: bead, I: { Title: text(`${mark}Story`) } }));
  context.assign(bead, context.obj({ T: thread, N: bead, V: bead, P, R: [0, 0, 99, 99] }));
  return { thread, bead };
}

/**
 * Pages tied together in every way that we know of. They inherit one set of resources, each links to the next and to
 * the first, and the odd pages' layers are hidden.
 */
export async function makeBook({ pages: count = 4, marker = 'Leaf', useObjectStreams = true, change } = {}) {
  const doc = await PDFDocument.create();
  const { context, catalog } = doc;
  const add = (entries) => context.register(context.obj(entries));
  const stream = (content, entries) => context.register(context.flateStream(content, entries));
  const F1 = add({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' });
  const resources = context.obj({ Font: { F1 }, XObject: {}, Pattern: {}, ExtGState: {}, Properties: {} });
  const pages = Array.from({ length: count }, () => context.nextRef());
  const [shared, group, tree] = [context.register(resources), context.nextRef(), context.nextRef()];
  const book = { context, add, stream, resources, shared, pages, group, layers: [], widgets: [] };
  const marks = pages.map((_, index) => markOf(index + 1, marker));
  const stories = pages.map((page, index) => addStory(book, page, marks[index]));

  pages.forEach((ref, index) => {
    const Contents = addDrawings(book, index + 1, marks[index]);
    const Annots = addAnnotations(book, index + 1, marks[index]);
    context.assign(
      ref,
      context.obj({ Type: 'Page', Parent: tree, Contents, Annots, StructParents: index, B: [stories[index].bead] }),
    );
  });
  context.assign(
    tree,
    context.obj({ Type: 'Pages', Kids: pages, Count: count, Resources: shared, MediaBox: [0, 0, 300, 400] }),
  );
  context.assign(group, context.obj({ T: text('group'), Kids: book.widgets }));
  const entries = context.obj({
    Pages: tree,
    Lang: text('tr'),
    OpenAction: [pages.at(-1), 'Fit'],
    Outlines: addOutline(book, marks),
    StructTreeRoot: addStructure(book, marks),
    Threads: stories.map(({ thread }) => thread),
    AcroForm: { Fields: [group], DR: shared, DA: text('/F1 9 Tf'), XFA: stream(marks.join()) },
    Names: { Dests: { Names: pages.flatMap((page, index) => [text(`${marks[index]}Target`), [page, 'Fit']]) } },
    PageLabels: { Nums: marks.flatMap((mark, index) => [index, { P: text(`${mark}Label`) }]) },
    OCProperties: {
      OCGs: book.layers,
      D: { Order: book.layers, OFF: book.layers.filter((_, index) => index % 2 === 0) },
    },
  });
  entries.entries().forEach(([key, value]) => catalog.set(key, value));
  /** Sets entries of the catalog, or of any other dictionary. */
  const set = (added, target = catalog) =>
    context
      .obj(added)
      .entries()
      .forEach(([key, value]) => context.lookup(target).set(key, value));
  await change?.({ ...book, doc, set });
  return doc.save({ useObjectStreams, addDefaultPage: false, updateFieldAppearances: false });
}
