import { postContentSchema, type PostContent, type SavePostRequest } from '@trip-planner/rules';
import { useEffect, useMemo, useRef, useState } from 'react';
import { hasStatus } from '../../../api/client';
import { usePostWriter } from '../../../api/editor';
import {
  toPostDraft,
  usePostDraftSlot,
  type PostDraft,
  type PostToEdit,
} from '../../../api/postDraft';
import { newId } from '../../../lib/newId';
import { useSchemaForm, type SchemaForm } from '../../../lib/useSchemaForm';

export type Cover = Pick<PostContent, 'cityId' | 'coverUrl'>;
type Publication = SavePostRequest['publishedAt'];

export interface PostFormState {
  form: SchemaForm<'title' | 'summary' | 'body'>;
  cover: Cover;
  setCover: (cover: Cover) => void;
  /** Holds something that the server lacks. */
  changed: boolean;
  /** The server's copy is not the one that this text began from. */
  conflict: boolean;
  save: (publishedAt: Publication) => void;
  /** Repeats the last save, over whatever the server holds. */
  overwrite: () => void;
  /** Drops the copy on the phone. */
  forget: () => void;
}

function blankPost(): PostDraft {
  return { id: newId(), title: '', summary: '', body: '', cityId: null, coverUrl: null };
}

export function usePostForm(
  { saved, unsaved }: PostToEdit,
  onSaved: (publishedAt: Publication) => void,
): PostFormState {
  const writer = usePostWriter();
  const slot = usePostDraftSlot(saved?.id);
  const [original] = useState(() => (saved ? toPostDraft(saved) : blankPost()));
  const { id, version, cityId, coverUrl, ...text } = unsaved ?? original;
  const [cover, setCover] = useState({ cityId, coverUrl });
  const request = useRef<{ publishedAt: Publication; overwrite?: true }>({ publishedAt: null });

  const form = useSchemaForm(postContentSchema, text, async content => {
    const { publishedAt, overwrite } = request.current;
    const post = { ...content, ...cover, publishedAt };
    if (overwrite) {
      await writer.update(id, post);
    } else {
      await (saved ? writer.update(id, { ...post, version }) : writer.create(id, post));
    }
    slot.write(null);
    onSaved(publishedAt);
  });

  const title = form.field('title').value;
  const summary = form.field('summary').value;
  const body = form.field('body').value;
  const typed = useMemo(() => ({ title, summary, body, ...cover }), [title, summary, body, cover]);
  const changed = (Object.keys(typed) as (keyof PostContent)[]).some(
    name => typed[name] !== original[name],
  );
  useEffect(() => {
    slot.write(changed ? { ...typed, id, version } : null);
  }, [slot, changed, typed, id, version]);

  return {
    form,
    cover,
    setCover,
    changed,
    conflict: hasStatus(form.failure, 409),
    save(publishedAt) {
      request.current = { publishedAt };
      form.submit();
    },
    overwrite() {
      request.current.overwrite = true;
      form.submit();
    },
    forget: () => slot.write(null),
  };
}
