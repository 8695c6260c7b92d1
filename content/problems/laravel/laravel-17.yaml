level: intermediate
frameworkArea: Blade
topic: xss
title: Add a website link and badge to profiles
description: >-
  Members can now link to their own site from their public profile card. They enter the full address
  in the profile form's `type="url"` field, which is already merged along with its column, and the
  controller saves what `ProfileRequest` validates. Mentors also get a badge, except on cards that
  are compact, embedded or have badges turned off.
verdictSummary: >-
  A member can save a link that runs their script as whoever clicks it, and one badge sits under
  four levels of conditions.
files:
  - path: app/Http/Requests/ProfileRequest.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Requests;

       use Illuminate\Foundation\Http\FormRequest;

       class ProfileRequest extends FormRequest
       {
           public function rules(): array
           {
      =        return [
      =            'name' => 'required|string|max:80',
                   'bio' => 'nullable|string|max:500',
      +            'website' => 'nullable|string|max:255',
                   'city' => 'nullable|string|max:80',
      =        ];
           }

           public function attributes(): array
           {
               return ['bio' => 'biography'];
           }
       }
  - path: resources/views/components/profile-card.blade.php
    contextLineCount: all
    diff: |
      @@
       @props([
           'member',
           'isCompact' => false,
           'isEmbedded' => false,
           'showsBadges' => true,
       ])

       <h2>{{ $member->name }}</h2>
      +@unless ($isCompact)
      +    @if ($showsBadges)
      +        @unless ($isEmbedded)
      +            @if ($member->is_mentor)
      +                <x-badge>Mentor</x-badge>
      +            @endif
      +        @endunless
      +    @endif
      +@endunless

      -<p>{{ $member->bio }}</p>
      +<p class="mb-2">{{ $member->bio }}</p>
      +@if ($member->website)
      +    <a href="{{ $member->website }}" rel="ugc">
      +        Visit website
      +    </a>
      +@endif
issues:
  - id: javascript-url-in-link
    category: security
    tag: XSS
    lineSelectors: ['<a href', "'website' =>", '@if ($member->website)']
    title: The website link can run a script
    explanation: >-
      The rules accept any short string, so a member can save `javascript:alert(1)`, which the
      browser's URL field also accepts. `{{ }}` escapes characters such as quotes and angle
      brackets, and that value has none, so it reaches `href` unchanged. When a visitor clicks the
      link, the script runs on your site with that visitor's session.
    detectionHint: A user's value that fills a whole `href`, with no rule that limits it to `http` and `https`.
    reviewComment: >-
      `website` can be a `javascript:` URL, which escaping doesn't stop, so the link can run a script
      as the visitor. Please validate it with `url:http,https`.
    glossaryIds: [xss, javascript-url, escaping]
    fix:
      - path: app/Http/Requests/ProfileRequest.php
        diff: |
          @@
          -            'website' => 'nullable|string|max:255',
          +            'website' => 'nullable|url:http,https|max:255',
  - id: nested-badge-conditions
    category: readability
    tag: Deep nesting
    lineSelectors:
      - '@unless ($isCompact)'
      - '@if ($showsBadges)'
      - '@unless ($isEmbedded)'
      - '@if ($member->is_mentor)'
      - '<x-badge>'
    title: Four nested conditions guard one badge
    explanation: >-
      The badge appears at the right times, but four nested blocks suggest four separate decisions.
      A reader has to switch between `@unless` and `@if` at each level, and find where each one
      ends, to learn that none has an `@else` or any content of its own. One condition joined with
      `&&` says the same thing directly.
    detectionHint: An `@if` or `@unless` whose only content is another one.
    reviewComment: >-
      These four levels have a single outcome, which takes a while to see. Could they be one `@if`
      joined with `&&`?
    glossaryIds: [deep-nesting]
    fix:
      - path: resources/views/components/profile-card.blade.php
        diff: |
          @@
          -@unless ($isCompact)
          -    @if ($showsBadges)
          -        @unless ($isEmbedded)
          -            @if ($member->is_mentor)
          -                <x-badge>Mentor</x-badge>
          -            @endif
          -        @endunless
          -    @endif
          -@endunless
          +@if (
          +    $member->is_mentor
          +    && $showsBadges
          +    && ! $isCompact
          +    && ! $isEmbedded
          +)
          +    <x-badge>Mentor</x-badge>
          +@endif
safeLines:
  - lineSelector: 'class="mb-2"'
    reason: The bio can be any text too, but it is printed between tags, where the escaping of `{{ }}` is enough.
glossaryIds: [escaping]
