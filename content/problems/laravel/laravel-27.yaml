level: advanced
frameworkArea: FormRequest
topic: authorization
title: Let project owners edit milestones
description: >-
  Owners could only move a milestone's due date. Now they can rename or delete one too; finance
  still approves milestones on its own screen. Each save of the form sends watchers a queued email,
  and deleting sends none. Names are already unique per project in the database, and a clash is now
  a field error. The project policy grants `edit` to the owner. `PUT milestones/{milestone}` and
  `DELETE projects/{project}/milestones/{milestone}` are in the `auth` group and bind each model by
  its id alone (no scoped bindings).
verdictSummary: >-
  Any project owner could delete other people's milestones and approve their own, while an edit that
  keeps the name would be refused. The emails would be sent from a validation class.
files:
  - path: app/Http/Requests/MilestoneRequest.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Requests;

       use App\Models\Milestone;
       use App\Notifications\MilestoneEdited;
       use Illuminate\Foundation\Http\FormRequest;
       use Illuminate\Support\Facades\Gate;
       use Illuminate\Support\Facades\Notification;
       use Illuminate\Validation\Rule;

       class MilestoneRequest extends FormRequest
       {
      =    public function authorize(): bool
      =    {
      =        $project = $this->route('milestone')->project;
      =
      =        return Gate::allows('edit', $project);
      =    }
      =
      =    public function rules(): array
           {
      +        $milestone = $this->route('milestone');
      +
               return [
                   'due_on' => ['required', 'date'],
      +            'name' => [
      +                'required', 'string', 'max:80',
      +                Rule::unique('milestones')->where(
      +                    'project_id',
      +                    $milestone->project_id,
      +                ),
      +            ],
               ];
           }
      +
      +    public function notifyWatchers(Milestone $milestone): void
      +    {
      +        Notification::send(
      +            $milestone->watchers,
      +            new MilestoneEdited($milestone),
      +        );
      +    }

           public function attributes(): array
           {
               return ['due_on' => 'due date'];
           }
       }
  - path: app/Http/Controllers/MilestoneController.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Controllers;

       use App\Http\Requests\MilestoneRequest;
       use App\Models\Milestone;
       use App\Models\Project;
       use Illuminate\Support\Facades\Gate;

       class MilestoneController extends Controller
       {
           public function create(Project $project)
           {
               Gate::authorize('edit', $project);

               return view('milestones.create', ['project' => $project]);
           }

      =    public function update(
      =        MilestoneRequest $request,
      =        Milestone $milestone,
           ) {
      -        $fields = $request->only('due_on');
      +        $fields = $request->except('_token');
               $milestone->update($fields);
      +        $request->notifyWatchers($milestone);

      =        return back();
           }
      +
      +    public function destroy(
      +        Project $project,
      +        Milestone $milestone,
      +    ) {
      +        Gate::authorize('edit', $project);
      +
      +        $milestone->delete();
      +
      +        return to_route('projects.show', $project);
      +    }

           public function edit(Milestone $milestone)
           {
               Gate::authorize('edit', $milestone->project);

               return view('milestones.edit', ['milestone' => $milestone]);
           }
       }
  - path: app/Models/Milestone.php
    diff: |
      @@
       <?php

       namespace App\Models;

       use Illuminate\Database\Eloquent\Model;
       use Illuminate\Database\Eloquent\Relations\BelongsTo;
       use Illuminate\Database\Eloquent\Relations\BelongsToMany;

       class Milestone extends Model
       {
      =    protected $fillable = [
      =        'name', 'due_on', 'approved_at',
      =    ];

           public function project(): BelongsTo
           {
               return $this->belongsTo(Project::class);
           }

           public function watchers(): BelongsToMany
           {
               return $this->belongsToMany(User::class);
           }
       }
issues:
  - id: milestone-binding-not-scoped
    category: security
    tag: Authorization
    lineSelectors:
      - "Gate::authorize('edit', $project)"
      - 'function destroy'
      - 'Project $project,'
      - { text: 'Milestone $milestone,', occurrence: 2 }
      - '$milestone->delete()'
    title: An owner can delete any project's milestones
    explanation: >-
      Laravel loads `{project}` and `{milestone}` separately, each by its own id, and `destroy()`
      checks only the project. The owner of project 7 can send a DELETE request to
      `projects/7/milestones/912`, where milestone 912 is in someone else's project. The check
      passes and that milestone is deleted.
    detectionHint: A URL with two ids, where the check covers one record and the write changes the other.
    reviewComment: >-
      Nothing checks that the milestone belongs to the authorized project, so an owner can delete
      any milestone by changing its id in the URL. Let's authorize `$milestone->project` instead, or
      add `scopeBindings()` to the route.
    glossaryIds: [route-model-binding, authorization]
    fix:
      - path: app/Http/Controllers/MilestoneController.php
        diff: |
          @@
               ) {
          -        Gate::authorize('edit', $project);
          +        Gate::authorize('edit', $milestone->project);
  - id: unique-rule-without-ignore
    category: bug
    tag: Validation rule
    lineSelectors:
      - "Rule::unique('milestones')"
      - "'project_id',"
      - '$milestone->project_id'
      - '  ),'
      - "'name' => ["
    title: A milestone's name clashes with itself
    explanation: >-
      The `unique` rule searches all of the project's milestones, including the one being edited.
      Move the due date of "Beta launch" and keep its name, and the rule finds that same row and
      reports the name as taken. An owner cannot save an edit without also renaming the milestone.
    detectionHint: A `unique` rule that runs on an update and has no `ignore()`.
    reviewComment: >-
      This rule also matches the milestone's own row, so changing only the date fails validation.
      Could you chain `ignore($milestone)` onto it?
    glossaryIds: [validation-rule]
    fix:
      - path: app/Http/Requests/MilestoneRequest.php
        diff: |
          @@
                               $milestone->project_id,
          -                ),
          +                )->ignore($milestone),
  - id: unvalidated-fields-in-update
    category: security
    tag: Mass assignment
    lineSelectors:
      - "except('_token')"
      - "only('due_on')"
      - '$milestone->update($fields)'
      - '$fillable'
      - "'approved_at'"
    title: An owner can approve their own milestone
    explanation: >-
      `except('_token')` returns every other field in the request, whether or not it has a rule.
      `approved_at` is fillable, so an owner who adds `approved_at=2026-06-01` to the request gets it
      saved along with the name. The milestone is then approved without finance ever seeing it.
    detectionHint: The result of `all()` or `except()` on a request going into `create()` or `update()`.
    reviewComment: >-
      This passes unvalidated fields to `update()`, so an owner can set `approved_at`. Please use
      `$request->validated()`, which holds only `name` and `due_on`.
    glossaryIds: [mass-assignment]
    fix:
      - path: app/Http/Controllers/MilestoneController.php
        diff: |
          @@
          -        $fields = $request->except('_token');
          +        $fields = $request->validated();
  - id: notification-in-form-request
    category: design
    tag: Mixed responsibilities
    lineSelectors:
      - 'public function notifyWatchers'
      - 'Notification::send('
      - '$milestone->watchers'
      - 'new MilestoneEdited'
      - '$request->notifyWatchers'
    title: The form request also sends email
    explanation: >-
      A form request decides whether a request is allowed and valid. `notifyWatchers()` gives this
      one an unrelated job, and uses nothing from the request to do it. A scheduled command that
      moves due dates has no `MilestoneRequest`, so it could not call this method to tell the
      watchers.
    detectionHint: A form request method that sends, saves or dispatches something.
    reviewComment: >-
      Emailing watchers isn't part of checking the input, and nobody will look for it in a form
      request. I'd send the notification from the controller, right after the update.
    glossaryIds: [single-responsibility, form-request]
    fix:
      - path: app/Http/Requests/MilestoneRequest.php
        diff: |
          @@
          -use App\Models\Milestone;
          -use App\Notifications\MilestoneEdited;
           use Illuminate\Foundation\Http\FormRequest;
           use Illuminate\Support\Facades\Gate;
          -use Illuminate\Support\Facades\Notification;
          @@
          -    public function notifyWatchers(Milestone $milestone): void
          -    {
          -        Notification::send(
          -            $milestone->watchers,
          -            new MilestoneEdited($milestone),
          -        );
          -    }
          -
      - path: app/Http/Controllers/MilestoneController.php
        diff: |
          @@
          +use App\Notifications\MilestoneEdited;
           use Illuminate\Support\Facades\Gate;
          +use Illuminate\Support\Facades\Notification;
          @@
          -        $request->notifyWatchers($milestone);
          +        Notification::send(
          +            $milestone->watchers,
          +            new MilestoneEdited($milestone),
          +        );
safeLines:
  - lineSelector: '$milestone = $this->route'
    reason: This needs no null check, because Laravel answers 404 before `rules()` runs when the URL's milestone does not exist.
  - lineSelector: 'Gate::allows'
    reason: This project comes from the milestone itself, so an owner cannot edit another project's milestone.
