import { render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';

type Exports = { Preview: FC<{ html: string }> };

/** Returns the iframe's attributes, because jsdom neither loads `srcdoc` nor enforces `sandbox`. */
function renderPreview(revision: Revision, html: string) {
  const { Preview } = loadModule<Exports>('react-32', revision, 'src/templates/Preview');
  render(<Preview html={html} />);
  const iframe = screen.getByTitle('Email');
  return { srcdoc: iframe.getAttribute('srcdoc'), sandbox: iframe.getAttribute('sandbox') };
}

describe('head', () => {
  it('puts a script in the srcdoc of an iframe that has no sandbox attribute', () => {
    expect(renderPreview('head', '<script>alert(1)</script>')).toEqual({
      srcdoc: '<script>alert(1)</script>',
      sandbox: null,
    });
  });
});

describe('fixed', () => {
  it('puts a script in the srcdoc of an iframe that has an empty sandbox attribute', () => {
    expect(renderPreview('fixed', '<script>alert(1)</script>')).toEqual({
      srcdoc: '<script>alert(1)</script>',
      sandbox: '',
    });
  });
});
