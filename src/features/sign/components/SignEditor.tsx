import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import type { ShownPage } from '@/components/page/StagedPage';
import { ZoomablePage } from '@/components/page/ZoomablePage';
import { TAB_GUTTER } from '@/constants/theme';
import type { Point, Rect } from '@/domain/geometry';
import { TICK } from '@/domain/placement';
import type { OpenDocument } from '@/services/documents/open-documents';
import { describeFailure, formatDay } from '@/services/formats';
import { spotsOn, type FieldSpot } from '../field-controls';
import { spotInView, WHOLE_PAGE } from '../first-rects';
import { useAdding } from '../hooks/use-adding';
import { useFilledDocument } from '../hooks/use-filled-document';
import type { FormFilling } from '../hooks/use-form';
import type { PlacedItem, Placements } from '../hooks/use-placements';
import { AddBar } from './AddBar';
import { BarePage } from './BarePage';
import { FieldEditor } from './FieldEditor';
import { FieldLayer } from './FieldLayer';
import { FieldListSheet } from './FieldListSheet';
import { ItemLayer } from './ItemLayer';
import { SignatureSheet } from './SignatureSheet';
import { StageFootnote } from './StageFootnote';
import { TextDialog, type TextDialogProps } from './TextDialog';

interface SignEditorProps {
  document: OpenDocument;
  page: number;
  placements: Placements;
  form: FormFilling;
}

const MAX_TEXT_LENGTH = 1000;

export function SignEditor({ document, page, placements, form }: SignEditorProps): ReactNode {
  const { t } = useTranslation('sign');
  const { pageSizes } = document;
  const pageSize = pageSizes[page - 1];
  const filled = useFilledDocument(document, form);
  const { addSignature, addText, reword } = useAdding(placements, page, pageSize);
  const areaInView = useRef(WHOLE_PAGE);
  const [prompt, setPrompt] = useState<ReactNode>(null);
  const [editedName, setEditedName] = useState<string>();
  const [listsFields, setListsFields] = useState(false);

  const spots = spotsOn(page, form.fields);
  const edited = form.fields.find(({ name }) => name === editedName);
  const failure = form.failure ?? filled.failure;
  const hasFields = form.fields.length > 0;
  const isUntouched = placements.items.length === 0 && form.entries.length === 0;
  const closePrompt = (): void => setPrompt(null);
  const nextSpot = (): Point =>
    spotInView(
      areaInView.current,
      pageSize,
      placements.items.filter((item) => item.page === page),
    );

  function askForSignature(where: Point | Rect): void {
    setListsFields(false);
    setPrompt(<SignatureSheet onChoose={(signature) => addSignature(signature, where)} onClose={closePrompt} />);
  }

  function askForText(title: string, initialText: string, onDone: TextDialogProps['onDone']): void {
    const dialog = { title, initialText, onDone, label: t('kinds.text'), maxLength: MAX_TEXT_LENGTH };
    setPrompt(<TextDialog {...dialog} isMultiline onClose={closePrompt} />);
  }

  function edit(item: PlacedItem): void {
    if ('text' in item.content)
      askForText(t('placed.edit'), item.content.text, (text, outline) => reword(item, text, outline));
  }

  function press({ field, box }: FieldSpot): void {
    placements.select(undefined);
    if (field.kind === 'signature') askForSignature(box);
    else if (field.kind === 'text' || field.kind === 'list') setEditedName(field.name);
    else form.fill(field, field.value === box.state.value ? '' : box.state.value);
  }

  function renderOverlay({ width, area }: ShownPage): ReactNode {
    const scale = width / pageSize.width;
    return (
      <>
        <BarePage area={area} areaRef={areaInView} onTouch={() => placements.select(undefined)} />
        <FieldLayer spots={spots} scale={scale} onPress={press} />
        <ItemLayer placements={placements} page={page} pageSizes={pageSizes} scale={scale} onEdit={edit} />
      </>
    );
  }

  return (
    <>
      <AddBar
        signature={() => askForSignature(nextSpot())}
        text={() => askForText(t('add.text'), '', (text) => text && addText(text, nextSpot()))}
        date={() => addText(formatDay(new Date()), nextSpot())}
        tick={() => addText(TICK, nextSpot())}
        fields={hasFields ? () => setListsFields(true) : undefined}
      />
      {failure && (
        <View style={styles.notice}>
          <Notice tone="caution" text={describeFailure(failure)} />
        </View>
      )}
      <View style={layout.fill}>
        <ZoomablePage document={filled.shown} page={page}>
          {renderOverlay}
        </ZoomablePage>
        <StageFootnote
          placements={placements}
          hint={isUntouched ? t(hasFields ? 'form.hint' : 'hint') : undefined}
          isUpdating={filled.isBehind}
        />
      </View>
      {listsFields && (
        <FieldListSheet page={page} spots={spots} onPress={press} onClose={() => setListsFields(false)} />
      )}
      {edited && (
        <FieldEditor
          field={edited}
          onFill={(value) => form.fill(edited, value)}
          onClose={() => setEditedName(undefined)}
        />
      )}
      {prompt}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: TAB_GUTTER, paddingBottom: 8 } });
