level: advanced
frameworkArea: FormRequest
topic: authorization
title: Let project owners edit milestones
description: >-
  Owners can now change the name and due date of their milestones, and watchers get a queued email
  after each edit. The project policy grants `edit` to the owner only. The database already keeps
  names unique within a project, and the form now reports a clash as a field error. The model is
  untouched: its fillable fields are `name`, `due_on` and `approved_at`, which only finance staff
  set, from their own screen.
verdictSummary: >-
  Any project owner could edit other people's milestones and approve their own, while an edit that
  keeps the name would be refused. The emails would be sent from a validation class.
files:
  - path: routes/web.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       use App\Http\Controllers\MilestoneController;
       use App\Http\Controllers\ProjectController;
       use Illuminate\Support\Facades\Route;

       Route::middleware('auth')->group(function () {
      +    Route::put(
      +        'projects/{project}/milestones/{milestone}',
      +        [MilestoneController::class, 'update'],
      +    );

           Route::post(
               'projects/{project}/milestones',
               [MilestoneController::class, 'store'],
           );

           Route::resource('projects', ProjectController::class);
       });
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
      =        return Gate::allows('edit', $this->project);
      =    }
      =
      =    public function rules(): array
           {
      +        $projectId = $this->project->id;
      +
               return [
      =            'due_on' => ['required', 'date'],
      =            'name' => [
      =                'required',
      =                'string',
                       'max:80',
      +                Rule::unique('milestones')
      +                    ->where('project_id', $projectId),
                   ],
      =        ];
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
      +
      +    public function update(
      +        MilestoneRequest $request,
      +        Project $project,
      +        Milestone $milestone,
      +    ) {
      +        $fields = $request->except('_token');
      +        $milestone->update($fields);
      +
      +        $request->notifyWatchers($milestone);
      +
      +        return to_route('projects.show', $project);
      +    }

           public function store(MilestoneRequest $request, Project $project)
           {
               $project->milestones()->create($request->validated());

               return to_route('projects.show', $project);
           }
       }
issues:
  - id: milestone-binding-not-scoped
    category: security
    tag: Authorization
    lineSelectors:
      - 'milestones/{milestone}'
      - 'Route::put('
      - "Gate::allows('edit'"
      - 'Project $project,'
      - 'Milestone $milestone,'
    title: An owner can edit any project's milestones
    explanation: >-
      Laravel loads `{project}` and `{milestone}` separately, each by its own id, and `authorize()`
      checks only the project. The owner of project 7 can send a request to
      `projects/7/milestones/912`, where milestone 912 is in someone else's project. The check passes
      and that milestone is changed.
    detectionHint: A URL with two ids, where the check covers one record and the write changes the other.
    reviewComment: >-
      Nothing checks that the milestone belongs to the authorized project, so an owner can edit any
      milestone by changing its id in the URL. With `scopeBindings()` on the route, that request
      gets a 404.
    glossaryIds: [route-model-binding, authorization]
    fix:
      - path: routes/web.php
        diff: |
          @@
                   [MilestoneController::class, 'update'],
          -    );
          +    )->scopeBindings();
  - id: unique-rule-without-ignore
    category: bug
    tag: Validation rule
    lineSelectors:
      - "Rule::unique('milestones')"
      - "where('project_id'"
      - "'name' => ["
      - 'MilestoneRequest $request,'
    title: A milestone's name clashes with itself
    explanation: >-
      The `unique` rule searches all of the project's milestones, including the one being edited.
      Move the due date of "Beta launch" and keep its name, and the rule finds that same row and
      reports the name as taken. An owner cannot save an edit without also renaming the milestone.
    detectionHint: A `unique` rule that runs on an update and has no `ignore()`.
    reviewComment: >-
      On an update this rule matches the milestone's own row, so changing only the date fails
      validation. Could you pass the route's milestone to `ignore()`? It is null when creating, so
      that form works as before.
    glossaryIds: [validation-rule]
    fix:
      - path: app/Http/Requests/MilestoneRequest.php
        diff: |
          @@
                           Rule::unique('milestones')
          +                    ->ignore($this->route('milestone'))
  - id: unvalidated-fields-in-update
    category: security
    tag: Mass assignment
    lineSelectors: ["except('_token')", '$milestone->update($fields)']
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
  - lineSelector: '$projectId = '
    reason: This needs no null check, because Laravel answers 404 before `rules()` runs when the URL's project does not exist.
