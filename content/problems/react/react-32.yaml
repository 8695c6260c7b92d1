level: advanced
frameworkArea: Forms
topic: form-actions
title: Add an email template editor
description: >-
  Admins can now edit an email template's HTML, toggle a preview and then publish it to customers.
  The list holds the files that members and our agencies uploaded, unchanged, and one is always
  selected. We keep no drafts, so leaving a template needs no confirmation. `publishTemplate`
  refreshes the list and reports success or failure in a toast; the API checks the role and rejects
  an empty body. `SubmitButton` is disabled while the form is pending.
verdictSummary: >-
  Pressing Preview publishes the draft, and a template's scripts run in the admin's session. After a
  switch, the editor keeps the previous text and can publish it over the wrong template.
files:
  - path: src/templates/TemplatesPage.tsx
    contextLineCount: 1
    diff: |
      @@
       import { SplitView } from '../ui';
       import { Editor } from './Editor';
       import { TemplateList } from './TemplateList';
       import { useTemplates } from './useTemplates';

       export function TemplatesPage() {
      =  const { templates, selected, selectById } =
      =    useTemplates();
      =
      =  return (
      =    <SplitView>
      =      <TemplateList
      =        templates={templates}
      =        onSelect={selectById}
      =      />
             <h2>{selected.name}</h2>
      +      <Editor template={selected} />
           </SplitView>
         );
       }
  - path: src/templates/Editor.tsx
    diff: |
      @@
      +import { useState } from 'react';
      +import { useToggle } from '../hooks';
      +import { CodeInput, SubmitButton } from '../ui';
      +import { publishTemplate } from './actions';
      +import { Preview } from './Preview';
      +import type { EditorProps } from './types';
      +
      +export function Editor({
      +  template,
      +}: EditorProps) {
      +  const [body, setBody] = useState(
      +    template.body,
      +  );
      +  const [isPreviewOpen, togglePreview] =
      +    useToggle(false);
      +
      +  async function publishDraft() {
      +    await publishTemplate(template.id, body);
      +  }
      +
      +  return (
      +    <form action={publishDraft}>
      +      <CodeInput
      +        label="Template HTML"
      +        hidden={isPreviewOpen}
      +        value={body}
      +        onValueChange={setBody}
      +      />
      +      <button onClick={togglePreview}>
      +        {isPreviewOpen ? 'Edit' : 'Preview'}
      +      </button>
      +      <SubmitButton label="Publish" />
      +      {isPreviewOpen && <Preview html={body} />}
      +    </form>
      +  );
      +}
  - path: src/templates/Preview.tsx
    diff: |
      @@
      +type Props = { html: string };
      +
      +export function Preview({ html }: Props) {
      +  return (
      +    <div className="email-preview">
      +      <iframe title="Email" srcDoc={html} />
      +    </div>
      +  );
      +}
issues:
  - id: preview-button-submits
    category: bug
    tag: Form submission
    lineSelectors:
      - '<button onClick'
      - "'Edit' : 'Preview'"
      - '</button>'
      - '<form action'
    title: Pressing Preview also publishes the draft
    explanation: >-
      A `button` inside a form is a submit button unless its `type` says otherwise. Pressing Preview
      runs `togglePreview` and then submits the form, which runs `publishDraft`. An admin who only
      wanted to check a half-written welcome email has made it live for customers.
    detectionHint: A `button` inside a form that has an `onClick` and no `type`.
    reviewComment: >-
      Without a `type`, this button submits the form, so each preview publishes the draft. It needs
      `type="button"`.
    glossaryIds: [form-action]
    fix:
      - path: src/templates/Editor.tsx
        diff: |
          @@
          -      <button onClick={togglePreview}>
          +      <button
          +        type="button"
          +        onClick={togglePreview}
          +      >
  - id: preview-without-sandbox
    category: security
    tag: XSS
    lineSelectors: ['srcDoc={html}', '<Preview html']
    title: A template's scripts run as the admin
    explanation: >-
      An `iframe` looks isolated, but a `srcDoc` document shares the origin of the page around it
      unless it has a `sandbox`. React does not sanitize the HTML either. If an agency puts a
      `<script>` in a template, it runs when an admin previews it, and can read `parent.document` or
      call the API as that admin.
    detectionHint: An `iframe` that shows someone else's HTML through `srcDoc` and has no `sandbox`.
    reviewComment: >-
      Other people write this HTML, and the frame runs its scripts with our origin. An empty
      `sandbox` attribute would block them and still show the layout.
    glossaryIds: [xss, iframe-sandbox, origin]
    fix:
      - path: src/templates/Preview.tsx
        diff: |
          @@
          -      <iframe title="Email" srcDoc={html} />
          +      <iframe
          +        title="Email"
          +        sandbox=""
          +        srcDoc={html}
          +      />
  - id: draft-kept-across-templates
    category: bug
    tag: Stale state
    lineSelectors:
      - 'template.body'
      - 'const [body, setBody]'
      - '<Editor template'
      - 'publishTemplate(template.id, body)'
      - 'value={body}'
    title: The editor keeps the previous template's text
    explanation: >-
      `useState` uses its argument only on the first render, and the page keeps the same `Editor`
      mounted when the selection changes. After a switch from "Welcome" to "Receipt", `template.id`
      is new but `body` still holds the welcome text. Publishing then overwrites the receipt with it.
    detectionHint: State that starts from a prop, in a component whose parent changes that prop without a `key`.
    reviewComment: >-
      `body` keeps the first template's text after a switch, so it can be published under another
      template's id. Could the page pass `key={selected.id}`, so each template gets a fresh editor?
    glossaryIds: [remount]
    fix:
      - path: src/templates/TemplatesPage.tsx
        diff: |
          @@
          -      <Editor template={selected} />
          +      <Editor
          +        key={selected.id}
          +        template={selected}
          +      />
safeLines:
  - lineSelector: '<SubmitButton'
    reason: Publish needs no `onClick`, because submitting the form runs its Action.
  - lineSelector: 'hidden={isPreviewOpen}'
    reason: Hiding the field during a preview loses no text, because the draft is kept in `Editor`'s state.
glossaryIds: [form-action]
