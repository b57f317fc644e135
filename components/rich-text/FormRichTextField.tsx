import { useEffect, useRef, useState } from 'react';

import { RichTextField } from './RichTextField';
import { useFormField } from '../ui/useAppForm';

interface FormRichTextFieldProps {
  label: string;
  placeholder?: string;
  /** Shown when the field's own validators report no error. */
  error?: string;
}

/** The editor of the enclosing `form.AppField`. */
export function FormRichTextField(props: FormRichTextFieldProps) {
  const { value, setValue, error } = useFormField<string>();
  const editorHtmlRef = useRef(value);
  const [editorVersion, setEditorVersion] = useState(0);

  // The editor reads its text once, so a value that it did not produce needs a new editor.
  useEffect(() => {
    if (value === editorHtmlRef.current) return;
    editorHtmlRef.current = value;
    setEditorVersion((version) => version + 1);
  }, [value]);

  return (
    <RichTextField
      {...props}
      key={editorVersion}
      initialHtml={value}
      error={error ?? props.error}
      onChangeHtml={(html) => {
        editorHtmlRef.current = html;
        setValue(html);
      }}
    />
  );
}
