onboarding:
  language: blade
  diff: |
    @@
     <article>
    +  <h2>{{ $post->title }}</h2>
    +  <p>{!! $post->body !!}</p>
     </article>
fontSizePreview:
  language: php
  diff: |
    @@
    -$posts = Post::all();
    +$posts = Post::paginate(20);
