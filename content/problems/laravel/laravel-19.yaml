level: intermediate
frameworkArea: FormRequest
topic: sql-injection
title: Archive several tasks at once
description: >-
  A board's owner (`owner_id`) can now select up to 100 tasks and archive them together; other
  members only read the board. The page posts the selected IDs, such as `OPS-142`, to
  `boards/{board}/archive`, a plain route in the `auth` group.
verdictSummary: >-
  Any signed-in user can archive tasks on someone else's board, and one crafted ID archives every
  task in the database.
files:
  - path: app/Http/Controllers/ArchivedTaskController.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Controllers;

       use App\Http\Requests\ArchiveRequest;
       use App\Models\Board;
       use App\Models\Task;
       use Illuminate\Support\Facades\Gate;

       class ArchivedTaskController extends Controller
       {
           public function index(Board $board)
           {
               Gate::authorize('view', $board);

               return $board->archivedTasks()->paginate();
           }
      +
      +    public function store(ArchiveRequest $request, Board $board)
      +    {
      +        $taskIds = $request->validated('ids');
      +        $idList = implode("','", $taskIds);
      +
      +        $board->tasks()
      +            ->whereNull('archived_at')
      +            ->whereRaw("id in ('$idList')")
      +            ->update(['archived_at' => now()]);
      +
      +        return response()->noContent();
      +    }

           public function show(Task $task)
           {
               Gate::authorize('view', $task);

               return $task->toResource();
           }
       }
  - path: app/Http/Requests/ArchiveRequest.php
    diff: |
      @@
      +<?php
      +
      +namespace App\Http\Requests;
      +
      +use Illuminate\Foundation\Http\FormRequest;
      +
      +class ArchiveRequest extends FormRequest
      +{
      +    public function authorize(): bool
      +    {
      +        return $this->user() !== null;
      +    }
      +
      +    public function rules(): array
      +    {
      +        return [
      +            'ids' => 'required|array|max:100',
      +            'ids.*' => 'string|max:20',
      +        ];
      +    }
      +}
issues:
  - id: ids-in-raw-sql
    category: security
    tag: SQL injection
    lineSelectors: ['whereRaw', 'implode', "validated('ids')", "'ids' =>", "'ids.*' =>"]
    title: The selected IDs become part of the SQL
    explanation: >-
      Each ID only has to be a short string, and `implode` copies it into the SQL text, where a
      quote ends the value early. Sending `x') or ('1'='1` as an ID produces `id in ('x') or
      ('1'='1')`. That is true for every row, so the update archives all tasks on all boards.
    detectionHint: An `implode` that builds an `in (...)` list from request values, even validated ones.
    reviewComment: >-
      The elements of `ids` can contain quotes and end up in raw SQL, so a caller can rewrite the
      condition. Please use `whereIn`, which binds each one.
    glossaryIds: [sql-injection, bound-parameter]
    fix:
      - path: app/Http/Controllers/ArchivedTaskController.php
        diff: |
          @@
          -        $idList = implode("','", $taskIds);
          @@
          -            ->whereRaw("id in ('$idList')")
          +            ->whereIn('id', $taskIds)
  - id: missing-owner-check
    category: security
    tag: Authorization
    lineSelectors:
      - '$this->user() !== null'
      - 'function authorize'
      - 'function store'
      - '$board->tasks()'
      - '->update('
    title: Any signed-in user can archive a board's tasks
    explanation: >-
      `authorize()` asks only whether someone is signed in, which the `auth` middleware has already
      established. Nothing compares that user with the board's owner. The owner of board 7 can change
      the number in the URL to 8 and archive a stranger's tasks.
    detectionHint: An `authorize()` that never looks at the record that the request changes.
    reviewComment: >-
      This passes for every signed-in user, so anyone can archive tasks on a board they don't own.
      `authorize()` needs to compare the user with the board's `owner_id`.
    glossaryIds: [authorization, form-request]
    fix:
      - path: app/Http/Requests/ArchiveRequest.php
        diff: |
          @@
          -        return $this->user() !== null;
          +        $ownerId = $this->route('board')->owner_id;
          +
          +        return $this->user()->id === $ownerId;
safeLines:
  - lineSelector: 'whereNull'
    reason: Skipping tasks that are already archived means a repeated request keeps their original archive time.
