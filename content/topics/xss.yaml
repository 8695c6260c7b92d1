name: XSS
tagline: Input that runs in the browser
icon: code
category: security
isCore: true
sortOrder: 3
summary: >-
  Cross-site scripting (XSS) happens when one person's text runs as code in another person's
  browser, where it can act as that person. Blade's `{{ }}` and JSX show text as text. Raw HTML
  output skips that protection, so it is safe only when no user controls the content or it was
  escaped or sanitized first.
examplePairs:
  - framework: laravel
    flawed:
      caption: user text printed raw
      language: blade
      code: |
        {{-- Typed by the uploader --}}
        <figcaption>
            {!! $photo->caption !!}
        </figcaption>
    correct:
      caption: user text escaped
      language: blade
      code: |
        {{-- Typed by the uploader --}}
        <figcaption>
            {{ $photo->caption }}
        </figcaption>
  - framework: react
    flawed:
      caption: user text parsed as HTML
      language: tsx
      code: |
        // Each player writes their own motto.
        <p
          dangerouslySetInnerHTML={{
            __html: `<em>${player.motto}</em>`,
          }}
        />
    correct:
      caption: user text stays text
      language: tsx
      code: |
        // Each player writes their own motto.
        <p>
          <em>{player.motto}</em>
        </p>
checklist:
  - Who can write this value?
  - Will the browser read it as text, HTML, a URL or a script?
  - Is the final value made safe for that exact use?
