import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table evaluation_forms (
      id uuid primary key,
      "programId" uuid not null references programs,
      name text collate "und-x-icu" not null,
      audience text not null check (audience in ('gme', 'ume', 'faculty')),
      "questionSetId" uuid not null,
      "retiredAt" timestamptz(3),
      version integer not null
    );
    create index on evaluation_forms ("programId");

    -- Immutable: editing a form's questions adds a row.
    create table evaluation_question_sets (
      id uuid primary key,
      "formId" uuid not null references evaluation_forms,
      questions jsonb not null
    );
    alter table evaluation_forms
      add foreign key ("questionSetId") references evaluation_question_sets;

    create table evaluation_assignments (
      id uuid primary key,
      "programId" uuid not null references programs,
      "formId" uuid not null references evaluation_forms,
      "formName" text not null,
      audience text not null,
      "dueAt" date not null,
      "remindedAt" timestamptz(3)
    );

    -- Holds no author and no time.
    create table evaluation_releases (
      id uuid primary key,
      position bigint generated always as identity,
      "programId" uuid not null references programs,
      "subjectId" uuid not null references users,
      sequence integer not null,
      "formName" text not null,
      questions jsonb not null,
      unique ("subjectId", sequence)
    );
    create index on evaluation_releases ("programId", position);
    create index on evaluation_releases ("subjectId", position);

    create table evaluations (
      id uuid primary key,
      "programId" uuid not null references programs,
      "formId" uuid not null references evaluation_forms,
      "formName" text not null,
      audience text not null check (audience in ('gme', 'ume', 'faculty')),
      "questionSetId" uuid not null references evaluation_question_sets,
      "evaluatorId" uuid not null references users,
      "subjectId" uuid not null references users,
      "requesterId" uuid,
      "assignmentId" uuid references evaluation_assignments on delete set null,
      status text not null default 'assigned' check (status in ('assigned', 'completed')),
      answers jsonb not null default '{}',
      "dueAt" date not null,
      "createdAt" timestamptz(3) not null,
      "remindedAt" timestamptz(3),
      "completedAt" timestamptz(3),
      released boolean not null default false,
      version integer not null default 1,
      check ("evaluatorId" <> "subjectId"),
      check ("requesterId" in ("evaluatorId", "subjectId")),
      check ((status = 'completed') = ("completedAt" is not null))
    );
    create index on evaluations ("evaluatorId", "subjectId");
    create index on evaluations ("evaluatorId", "dueAt", id) where status = 'assigned';
    create index on evaluations ("programId", "dueAt", id) where status = 'assigned';
    create index on evaluations ("evaluatorId", "completedAt", id) where status = 'completed';
    create index on evaluations ("subjectId", "completedAt", id) where status = 'completed';
    create index on evaluations ("programId", "completedAt", id) where status = 'completed';
    create index on evaluations ("programId", "createdAt", id);
    create index on evaluations ("requesterId", "createdAt", id) where "requesterId" is not null;
    create index on evaluations ("assignmentId", status) where "assignmentId" is not null;
    create index on evaluations ("subjectId", "questionSetId")
      where audience = 'faculty' and status = 'completed' and not released;

    -- Ignores status, so that assigning a pair again cannot reveal whether it has answered.
    create unique index on evaluations ("formId", "dueAt", "evaluatorId", "subjectId")
      where "assignmentId" is not null;

    -- The ids of repeated requests, under which a device may have queued answers.
    create table evaluation_aliases (
      id uuid not null,
      "evaluationId" uuid not null references evaluations on delete cascade,
      primary key (id, "evaluationId")
    );
    create index on evaluation_aliases ("evaluationId");

    -- Kept so that answers saved offline before the withdrawal still arrive.
    create table withdrawn_evaluations (
      id uuid not null,
      "withdrawnAt" timestamptz(3) not null,
      evaluation jsonb not null
    );
    create index on withdrawn_evaluations (id);
  `.execute(database);
}
