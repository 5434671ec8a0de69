CREATE SCHEMA drizzle;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.answered_writes (
    workspace_id uuid NOT NULL,
    uid uuid NOT NULL,
    key_hash text NOT NULL,
    call text NOT NULL,
    answer json,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.branches (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    "position" bigint NOT NULL,
    name text NOT NULL,
    read_only boolean DEFAULT false NOT NULL,
    company_id uuid NOT NULL,
    city text
);
ALTER TABLE public.branches ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.branches_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.categories (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    "position" bigint NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    preset text
);
ALTER TABLE public.categories ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.categories_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.companies (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    "position" bigint NOT NULL,
    name text NOT NULL,
    read_only boolean DEFAULT false NOT NULL,
    tax_id text,
    notes text DEFAULT ''::text NOT NULL
);
ALTER TABLE public.companies ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.companies_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.deliveries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    step_id uuid,
    recipient_uid uuid NOT NULL,
    channel text NOT NULL,
    state text NOT NULL,
    useful_until date NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    next_attempt_at timestamp with time zone,
    bundle_id text,
    sent_at timestamp with time zone,
    failure_reason text,
    whats_app_message_id text
);
CREATE TABLE public.documents (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    company_id uuid NOT NULL,
    branch_id uuid,
    category_id uuid NOT NULL,
    responsible_uid uuid,
    title text NOT NULL,
    number text,
    issuer text,
    issue_date date,
    expiry_date date,
    reminder_days integer[] NOT NULL,
    renewal_cost numeric(14,2),
    currency text NOT NULL,
    notes text DEFAULT ''::text NOT NULL,
    file_keys text[] NOT NULL,
    created_by uuid NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    lasting_id uuid NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    previous_version_id uuid,
    next_version_id uuid,
    renewed_for numeric(14,2),
    not_renewing boolean DEFAULT false NOT NULL,
    renewal_started_at timestamp with time zone,
    renewal_started_by uuid,
    status text NOT NULL,
    expiring_from date,
    search_text text NOT NULL,
    sort_date date GENERATED ALWAYS AS (COALESCE(expiry_date, '2999-12-31'::date)) STORED NOT NULL,
    feed_sequence integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.entitlements (
    purchase_id text NOT NULL,
    workspace_id uuid NOT NULL,
    plan_id text NOT NULL,
    ends_at timestamp with time zone NOT NULL,
    checked_at timestamp with time zone NOT NULL
);
CREATE TABLE public.expense_series (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    company_id uuid NOT NULL,
    branch_id uuid,
    category_id uuid NOT NULL,
    responsible_uid uuid,
    document_id uuid,
    title text NOT NULL,
    amount numeric(14,2) NOT NULL,
    currency text NOT NULL,
    recurrence text DEFAULT 'none'::text NOT NULL,
    recurrence_end date,
    status text DEFAULT 'unpaid'::text NOT NULL,
    anchor_date date NOT NULL,
    anchor_index integer NOT NULL,
    next_index integer NOT NULL,
    deleted_indexes integer[] DEFAULT '{}'::integer[] NOT NULL,
    started_on date NOT NULL
);
CREATE TABLE public.expenses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    company_id uuid NOT NULL,
    branch_id uuid,
    category_id uuid NOT NULL,
    responsible_uid uuid,
    document_id uuid,
    title text NOT NULL,
    amount numeric(14,2) NOT NULL,
    currency text NOT NULL,
    recurrence text DEFAULT 'none'::text NOT NULL,
    recurrence_end date,
    status text DEFAULT 'unpaid'::text NOT NULL,
    due_date date NOT NULL,
    paid_at date,
    receipt_key text,
    series_id uuid,
    series_index integer,
    feed_sequence integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.files (
    key text NOT NULL,
    workspace_id uuid,
    name text NOT NULL,
    size integer NOT NULL,
    thumbnail text DEFAULT 'pending'::text NOT NULL,
    held_by uuid,
    unused_since timestamp with time zone,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.heartbeats (
    name text NOT NULL,
    beat_at timestamp with time zone NOT NULL
);
CREATE TABLE public.members (
    workspace_id uuid NOT NULL,
    uid uuid NOT NULL,
    "position" bigint NOT NULL,
    email text NOT NULL,
    display_name text NOT NULL,
    role text NOT NULL,
    status text NOT NULL,
    read_only boolean DEFAULT false NOT NULL,
    language text NOT NULL,
    channels jsonb NOT NULL,
    whatsapp text,
    whatsapp_opt_in boolean DEFAULT false NOT NULL,
    push_token text,
    feed_token_hash text,
    invitation_id uuid,
    invitation_expires_at timestamp with time zone
);
ALTER TABLE public.members ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.members_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    thread_id text NOT NULL,
    "position" bigint NOT NULL,
    author_uid uuid NOT NULL,
    text text NOT NULL,
    mentions uuid[] NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    "position" bigint NOT NULL,
    uid uuid NOT NULL,
    kind text NOT NULL,
    text text NOT NULL,
    target_id text,
    document_id uuid,
    author_uid uuid,
    read boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.notifications ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.people (
    uid uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    last_workspace_id uuid
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.read_marks (
    workspace_id uuid NOT NULL,
    thread_id text NOT NULL,
    lasting_id uuid,
    uid uuid NOT NULL,
    read_up_to integer DEFAULT 0 NOT NULL,
    message_count integer NOT NULL
);
CREATE TABLE public.reminder_steps (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    document_id uuid NOT NULL,
    expiry_date date NOT NULL,
    kind text NOT NULL,
    fire_date date NOT NULL,
    state text DEFAULT 'scheduled'::text NOT NULL
);
CREATE TABLE public.scans (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    file_key text NOT NULL,
    state text DEFAULT 'pending'::text NOT NULL,
    result json,
    pages json,
    failure_reason text,
    month text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    uid uuid NOT NULL,
    workspace_id uuid,
    token_hash text NOT NULL,
    previous_token_hash text,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.share_links (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    workspace_id uuid NOT NULL,
    document_id uuid NOT NULL,
    token_hash text NOT NULL,
    openings integer DEFAULT 0 NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.threads (
    workspace_id uuid NOT NULL,
    thread_id text NOT NULL,
    lasting_id uuid,
    "position" bigint NOT NULL,
    message_count integer NOT NULL
);
ALTER TABLE public.threads ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.threads_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.whatsapp_failures (
    message_id text NOT NULL,
    code integer,
    reported_at timestamp with time zone NOT NULL
);
CREATE TABLE public.workspaces (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    currency text NOT NULL,
    time_zone text NOT NULL,
    default_reminder_days integer[] NOT NULL,
    plan_id text DEFAULT 'free'::text NOT NULL,
    granted_plan_id text DEFAULT 'free'::text NOT NULL,
    daily_job_on date NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, 'fc27e97b9a61877f7f59d59a69c8c0bd2cd3271bc44b9f208800ed458d18a10b', 1799364682051),
	(2, 'c6dca81929099174782c1e6216d67d5f274913fb5aab00d2128c85a769f88246', 1799364684289);
INSERT INTO public.answered_writes VALUES
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '0e8e02f2cdfd5ddc92d04e797113a7814ed6cfc8404cfb463ee5138b72a30f17', 'PATCH /documents/e0382065-41df-4be2-a45f-7fe8717c50bb', '{"id":"e0382065-41df-4be2-a45f-7fe8717c50bb","workspaceId":"d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422","companyId":"049045e9-6ff6-4720-b291-922783c1c996","branchId":null,"categoryId":"0d78a2b4-453b-4d18-be42-48d86bdbb912","responsibleUid":null,"title":"Fleet insurance","number":null,"issuer":"Meridian","issueDate":null,"expiryDate":"2025-06-03","reminderDays":[30,7,1],"renewalCost":"2350.00","currency":"EUR","notes":"","fileKeys":[],"createdBy":"4186e294-81a7-45db-a0f6-dcde8bf48f41","updatedAt":"2025-03-01T09:00:00.000Z","lastingId":"e0382065-41df-4be2-a45f-7fe8717c50bb","version":1,"previousVersionId":null,"nextVersionId":null,"renewedFor":null,"notRenewing":false,"renewalStartedAt":null,"renewalStartedBy":null,"status":"active","overwritten":[{"field":"issuer","value":"Alder Mutual"}]}', '2025-03-01 09:00:00+00'),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'd3771071e8bbab92eb19d8a96baef2215e93ba625cceefc372ae286d498ee6c0', 'POST /expenses', '{"id":"e8ab1c0e-af42-4b38-b0bc-0dc7ebf1d6f4","workspaceId":"d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422","companyId":"049045e9-6ff6-4720-b291-922783c1c996","branchId":null,"categoryId":"472adbe6-879d-4632-b7b4-4ea62db3a80d","responsibleUid":null,"documentId":null,"title":"Stamps","amount":"12.00","currency":"USD","recurrence":"none","recurrenceEnd":null,"status":"unpaid","dueDate":"2025-03-02","paidAt":null,"receiptKey":null,"seriesId":null,"seriesIndex":null}', '2025-03-01 09:00:00+00');
INSERT INTO public.branches OVERRIDING SYSTEM VALUE VALUES
	('3d981cfe-a439-4552-aea1-f81f34d9aab2', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 1, 'Dock Street', false, '049045e9-6ff6-4720-b291-922783c1c996', 'Port Alder'),
	('4fabc08a-0506-4130-838b-94f4cce0bd23', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 2, 'Dock Street', false, '049045e9-6ff6-4720-b291-922783c1c996', 'Eastport');
INSERT INTO public.categories OVERRIDING SYSTEM VALUE VALUES
	('17bc620d-d103-479d-ba4e-f2c18f0283ec', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 1, 'Licence', 'document', 'licence'),
	('70322e1d-f7b3-4f25-b94a-39bd2026bc5d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 3, 'Contract', 'document', 'contract'),
	('5446331a-3e2e-4027-be2d-84f17315932e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 4, 'Lease', 'document', 'lease'),
	('0d78a2b4-453b-4d18-be42-48d86bdbb912', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 5, 'Insurance', 'document', 'insurance'),
	('ab115889-547a-4fe8-9429-851c6ca5c664', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 6, 'Certificate', 'document', 'certificate'),
	('34db2c8c-acfd-494f-b45b-42fb94937b05', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 7, 'Registration', 'document', 'registration'),
	('51b76da2-2f1d-47a2-983f-179e6fc7746a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 8, 'Other', 'document', 'other'),
	('b98d6f84-d2a3-4bd0-9783-674e2e13cf3c', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 9, 'Renewal', 'expense', 'renewal'),
	('472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 10, 'Rent', 'expense', 'rent'),
	('1679bc29-98cc-4591-b79d-7e172e777cfc', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 11, 'Utilities', 'expense', 'utilities'),
	('913b13ae-9829-41e6-937d-1f5c4dee2563', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 12, 'Payroll', 'expense', 'payroll'),
	('b2d59fe3-2403-491d-978e-fb03d4cdfd3f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 13, 'Software', 'expense', 'software'),
	('f56a9594-fb78-4f2d-9db6-771b01d06ff4', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 14, 'Taxes and fees', 'expense', 'tax'),
	('062bf270-0a87-47fb-88e8-e1d4feb668bc', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 15, 'Other', 'expense', 'other'),
	('10db1c72-9391-4491-8636-7902e58f451c', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 2, 'City permit', 'document', 'permit'),
	('721cf008-c7a2-4988-a878-4bd66e102bbc', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 16, 'Fuel', 'expense', NULL),
	('7f13eadf-c9a2-4dc9-9195-0daea0f7c6ee', '98596060-2f3f-4352-89c2-ba278bbe66fb', 17, 'Licencia', 'document', 'licence'),
	('00662e8c-8891-45ed-957c-0e3c13a0c3c2', '98596060-2f3f-4352-89c2-ba278bbe66fb', 18, 'Permiso', 'document', 'permit'),
	('4c0214fc-1173-488a-8d78-2c0826274180', '98596060-2f3f-4352-89c2-ba278bbe66fb', 19, 'Contrato', 'document', 'contract'),
	('fc5093c4-1ea9-423d-bff0-7a267b8e39e2', '98596060-2f3f-4352-89c2-ba278bbe66fb', 20, 'Arrendamiento', 'document', 'lease'),
	('29c9ccdb-9a3d-4b38-b51e-eb4ecdb3b8cd', '98596060-2f3f-4352-89c2-ba278bbe66fb', 21, 'Seguro', 'document', 'insurance'),
	('52575975-509b-4d07-8677-ab8b4e5146cd', '98596060-2f3f-4352-89c2-ba278bbe66fb', 22, 'Certificado', 'document', 'certificate'),
	('0e1717a5-0466-441a-b688-941c8a4e8996', '98596060-2f3f-4352-89c2-ba278bbe66fb', 23, 'Registro', 'document', 'registration'),
	('e3dbacb1-da07-409e-93d5-bb944152715e', '98596060-2f3f-4352-89c2-ba278bbe66fb', 24, 'Otros', 'document', 'other'),
	('5ac1bf39-1a61-4543-8b4d-04ffab804756', '98596060-2f3f-4352-89c2-ba278bbe66fb', 25, 'Renovación', 'expense', 'renewal'),
	('6418ed13-3483-4253-84b2-cd3a0aac2839', '98596060-2f3f-4352-89c2-ba278bbe66fb', 26, 'Alquiler', 'expense', 'rent'),
	('9b3deba7-a0da-4395-8812-13bc05823d02', '98596060-2f3f-4352-89c2-ba278bbe66fb', 27, 'Suministros', 'expense', 'utilities'),
	('5d2c110a-718e-4e16-8e2c-5f92b3897867', '98596060-2f3f-4352-89c2-ba278bbe66fb', 28, 'Nóminas', 'expense', 'payroll'),
	('663f326e-429a-483d-80ea-54c6cef420e6', '98596060-2f3f-4352-89c2-ba278bbe66fb', 29, 'Software', 'expense', 'software'),
	('989402f5-1aba-41b5-86ab-f3830f67beb1', '98596060-2f3f-4352-89c2-ba278bbe66fb', 30, 'Impuestos y tasas', 'expense', 'tax'),
	('be93887d-658c-4826-8733-285102b01dc5', '98596060-2f3f-4352-89c2-ba278bbe66fb', 31, 'Otros', 'expense', 'other');
INSERT INTO public.companies OVERRIDING SYSTEM VALUE VALUES
	('049045e9-6ff6-4720-b291-922783c1c996', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 1, 'Harbor Foods', false, '84-2917365', 'Founded in 2014');
INSERT INTO public.deliveries VALUES
	('0b0cb87b-6638-4d5f-8e21-e083b0bf3201', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1e267fe0-b3c6-4f90-9f12-9291d60a5571', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'inApp', 'sent', '2025-03-04', 0, NULL, NULL, '2025-02-23 06:00:00+00', NULL, NULL),
	('1c048dd1-c76f-4ddc-a713-a84ad4d7242a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1e267fe0-b3c6-4f90-9f12-9291d60a5571', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'inApp', 'sent', '2025-03-04', 0, NULL, NULL, '2025-02-23 06:00:00+00', NULL, NULL),
	('ea8f9f9e-97c0-4b18-9008-8a2cdf3db093', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1e267fe0-b3c6-4f90-9f12-9291d60a5571', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'email', 'sent', '2025-03-04', 0, '2025-02-23 06:00:00+00', '9fe07d62e6ccde116beca51636d06da5c81be05bf1bdf2e25273a7b8595fe1a6', '2025-02-23 06:00:00+00', NULL, NULL),
	('d0143e65-95b8-4af7-ae20-22dc0ca23f90', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1e267fe0-b3c6-4f90-9f12-9291d60a5571', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'email', 'sent', '2025-03-04', 0, '2025-02-23 06:00:00+00', '59cc63a6d0f22e0ed5b00f457547d5cbd9d4c0bcdc11f3fb2e799415c5db49b6', '2025-02-23 06:00:00+00', NULL, NULL),
	('d5c7e4d8-ff4d-4c4c-bcda-aecb6f275fda', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'inApp', 'sent', '2025-03-02', 0, NULL, NULL, '2025-02-24 06:00:00+00', NULL, NULL),
	('44351ea7-984e-4ab9-9469-4ddb0f66f7ba', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'inApp', 'sent', '2025-03-02', 0, NULL, NULL, '2025-02-24 06:00:00+00', NULL, NULL),
	('dc0f6ecf-6e58-419f-8f73-427542247bdc', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'inApp', 'sent', '2025-03-02', 0, NULL, NULL, '2025-02-24 06:00:00+00', NULL, NULL),
	('03912940-6092-4038-ae52-0031ca69a2fe', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, 'a6c18176-68a8-411e-8f41-9f1132ff51e0', 'inApp', 'sent', '2025-03-02', 0, NULL, NULL, '2025-02-24 06:00:00+00', NULL, NULL),
	('eb30f64d-1cd3-41e0-934f-0df8ddd4fc13', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '52fd42f4-04c8-4dbd-98dd-e605ac8e7046', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'email', 'sent', '2025-03-05', 0, '2025-02-27 06:00:00+00', 'd882a972c14ae89da5026d8bb3bff091d3cc9422b7b744b314f1a785dff3eb0a', '2025-02-27 06:00:00+00', NULL, NULL),
	('3cdc71fb-a20d-4397-aa9a-51eceb032010', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '52fd42f4-04c8-4dbd-98dd-e605ac8e7046', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'email', 'sent', '2025-03-05', 0, '2025-02-27 06:00:00+00', '331da3c004466e49164842e1e15043429c723db44b3b2322590be62322d53cf6', '2025-02-27 06:00:00+00', NULL, NULL),
	('de629959-b3de-4ce6-937f-0a34ab081d93', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'c66c5946-7738-4399-9af9-96257266b449', '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'inApp', 'sent', '2025-03-14', 0, NULL, NULL, '2025-03-01 06:00:00+00', NULL, NULL),
	('27fcceb1-2dc6-4042-9a8b-29da26dd2ccc', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'whatsapp', 'sent', '2025-03-02', 0, '2025-02-24 06:00:00+00', '37bc9b53649dd2dff05c6808586aad9bf505b5d0e500b62bb7665aee0cd5975f', '2025-02-24 06:00:00+00', NULL, 'wamid.6c7d2a00-531e-495f-9358-14ddb6532e9e'),
	('8c981bc3-da3c-4d40-ba50-fcff8f262284', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'email', 'sent', '2025-03-02', 0, '2025-02-24 06:00:00+00', 'b2aeca1b04bb22c96677439a91053b50b5dc5c2126ad0195ecbbc09cdc5799de', '2025-02-24 06:00:00+00', NULL, NULL),
	('0f242cfb-82cd-4681-84cc-7cb14f895a06', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'email', 'sent', '2025-03-02', 0, '2025-02-24 06:00:00+00', 'f2731e5e8f43c4bdaf0fa90fd972929da364be0919a84a21fd6e99382db31106', '2025-02-24 06:00:00+00', NULL, NULL),
	('b404173f-a2f0-4eae-8979-478f79b05369', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'email', 'sent', '2025-03-02', 0, '2025-02-24 06:00:00+00', 'd590b3aafb3e88fe965db878045c8fb2bf1ed382c5f93eb0d5d56868400379a8', '2025-02-24 06:00:00+00', NULL, NULL),
	('4b0a216f-eac3-4370-8c00-8726763b2029', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', NULL, 'a6c18176-68a8-411e-8f41-9f1132ff51e0', 'email', 'sent', '2025-03-02', 0, '2025-02-24 06:00:00+00', 'a1a1ed2214629f3a1383440dadd5a7193039de92695a1bf71b6613f69533b9c6', '2025-02-24 06:00:00+00', NULL, NULL),
	('8a74858e-d05a-480f-a0a2-41596c257ca4', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '2fdb2439-8cd4-4af3-a0d2-8f5c16d73662', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'inApp', 'sent', '2025-03-04', 0, NULL, NULL, '2025-02-25 06:00:00+00', NULL, NULL),
	('e56a581a-6a29-4c58-beb6-504455478031', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'dc7e3597-3c02-4311-814a-34ec309e9670', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'inApp', 'sent', '2025-03-04', 0, NULL, NULL, '2025-02-25 06:00:00+00', NULL, NULL),
	('5e168d91-888b-49d9-bdb8-2380c5498750', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'dc7e3597-3c02-4311-814a-34ec309e9670', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'inApp', 'sent', '2025-03-04', 0, NULL, NULL, '2025-02-25 06:00:00+00', NULL, NULL),
	('4ac57ee0-17fa-4943-a9dc-9638a579905a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '2fdb2439-8cd4-4af3-a0d2-8f5c16d73662', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'email', 'sent', '2025-03-04', 0, '2025-02-25 06:00:00+00', '55cb09a45dca1179b6ca06563eb314bd9c69867cdc4901ddb1920ebe1c7c9e9b', '2025-02-25 06:00:00+00', NULL, NULL),
	('db06eb38-6afd-44ee-a031-1f1393d3d8c9', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'dc7e3597-3c02-4311-814a-34ec309e9670', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'email', 'sent', '2025-03-04', 0, '2025-02-25 06:00:00+00', '55cb09a45dca1179b6ca06563eb314bd9c69867cdc4901ddb1920ebe1c7c9e9b', '2025-02-25 06:00:00+00', NULL, NULL),
	('76c4772b-e59c-421b-9f45-32f796660861', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'dc7e3597-3c02-4311-814a-34ec309e9670', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'email', 'sent', '2025-03-04', 0, '2025-02-25 06:00:00+00', 'b76d9427974151f37c5bdf2b3af9d23f792017b64b52e5e196be42082d396a44', '2025-02-25 06:00:00+00', NULL, NULL),
	('2fa3e0ab-a79b-4e77-8b46-d85d4e690b4a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9b60a139-0725-4263-81c6-c12ef5d71b25', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'inApp', 'sent', '2025-03-04', 0, NULL, NULL, '2025-02-26 06:00:00+00', NULL, NULL),
	('8b020e3b-6c0f-4325-918c-7da81a734d3d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'c66c5946-7738-4399-9af9-96257266b449', '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'email', 'sent', '2025-03-14', 0, '2025-03-01 06:00:00+00', '183aa07a09abdacc3b9bd48d00035802e1a255c893bc0deb41a98aebe03d17fc', '2025-03-01 06:00:00+00', NULL, NULL),
	('d2d4f3ca-c7c6-4051-8e63-ed4ba82f5e9e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9b60a139-0725-4263-81c6-c12ef5d71b25', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'email', 'sent', '2025-03-04', 0, '2025-02-26 06:00:00+00', '686f3aa8180765502d0857f47bff7cb92f3e2c50bf059693e652fdc8a6a6b5c5', '2025-02-26 06:00:00+00', NULL, NULL),
	('0ae7eb6f-5495-4163-b6b3-0b59ee50c74f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '52fd42f4-04c8-4dbd-98dd-e605ac8e7046', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'inApp', 'sent', '2025-03-05', 0, NULL, NULL, '2025-02-27 06:00:00+00', NULL, NULL),
	('39c86519-29c3-4da8-b762-193ba233601e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '52fd42f4-04c8-4dbd-98dd-e605ac8e7046', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'inApp', 'sent', '2025-03-05', 0, NULL, NULL, '2025-02-27 06:00:00+00', NULL, NULL),
	('6ebfc24f-b1e9-4b8c-8309-6e9ab1310863', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'c66c5946-7738-4399-9af9-96257266b449', '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'whatsapp', 'failed', '2025-03-14', 1, '2025-03-01 06:00:00+00', NULL, NULL, 'whatsapp_undeliverable', 'wamid.e4824ca6-e0cc-4aa1-91a5-39747f0c1035'),
	('8c735d6c-a780-4e00-9840-a1f42ad2756c', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '548b5ddb-5d70-4621-8146-52ddb43bc193', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'inApp', 'sent', '2025-04-06', 0, NULL, NULL, '2025-03-01 08:58:00+00', NULL, NULL),
	('9e252bfe-a3b7-4aa6-906d-49761a0f885b', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '548b5ddb-5d70-4621-8146-52ddb43bc193', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'email', 'scheduled', '2025-04-06', 1, '2025-03-01 08:59:00+00', NULL, NULL, 'mail_unavailable', NULL);
INSERT INTO public.documents VALUES
	('9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', '3d981cfe-a439-4552-aea1-f81f34d9aab2', '17bc620d-d103-479d-ba4e-f2c18f0283ec', '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'Trade licence', 'TL-004417', 'City Commerce Office', '2024-03-09', '2025-03-08', '{30,7,1}', 500.00, 'USD', 'Bring the lease', '{b7fa9ec9-55d2-4ae2-a458-3a1f1781bdca.pdf}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', 1, NULL, NULL, NULL, false, '2025-02-20 09:00:00+00', '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'expiring', '2025-02-06', 'trade licence tl004417 city commerce office', DEFAULT, 0),
	('ea3254c8-0f12-4c59-9109-4050e308bcee', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '17bc620d-d103-479d-ba4e-f2c18f0283ec', NULL, 'رخصة البلدية', '١٧٥٥', NULL, NULL, '2025-12-01', '{30,7,1}', NULL, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', 'ea3254c8-0f12-4c59-9109-4050e308bcee', 1, NULL, NULL, NULL, false, NULL, NULL, 'active', '2025-11-01', 'رخصة البلدية ١٧٥٥', DEFAULT, 0),
	('85d503ff-4c90-427c-b0d2-1f0823235003', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '17bc620d-d103-479d-ba4e-f2c18f0283ec', NULL, 'Articles of association', NULL, NULL, NULL, NULL, '{30,7,1}', NULL, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', '85d503ff-4c90-427c-b0d2-1f0823235003', 1, NULL, NULL, NULL, false, NULL, NULL, 'active', NULL, 'articles of association ', DEFAULT, 0),
	('3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '10db1c72-9391-4491-8636-7902e58f451c', NULL, 'Signboard permit', NULL, NULL, NULL, '2025-04-01', '{30,7,1}', NULL, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', '3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', 1, NULL, NULL, NULL, true, NULL, NULL, 'archived', '2025-03-02', 'signboard permit ', DEFAULT, 1),
	('f0d1faf9-e5a6-40bb-825c-3dfd1c697047', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '17bc620d-d103-479d-ba4e-f2c18f0283ec', NULL, 'Waste contract', NULL, NULL, NULL, '2025-07-01', '{30,7,1}', 140.00, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', 'f0d1faf9-e5a6-40bb-825c-3dfd1c697047', 1, NULL, NULL, NULL, false, NULL, NULL, 'active', '2025-06-01', 'waste contract ', DEFAULT, 0),
	('9f27be53-9977-4e3a-affd-d2a31df99897', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '17bc620d-d103-479d-ba4e-f2c18f0283ec', NULL, 'Old certificate', NULL, NULL, NULL, '2025-08-01', '{30,7,1}', NULL, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', '9f27be53-9977-4e3a-affd-d2a31df99897', 1, NULL, NULL, NULL, false, NULL, NULL, 'active', '2025-07-02', 'old certificate ', DEFAULT, 0),
	('bb5158d2-c4e0-4ee7-97c8-753bc6d83678', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '5446331a-3e2e-4027-be2d-84f17315932e', NULL, 'Warehouse lease', NULL, NULL, NULL, '2026-02-25', '{120,30}', 300.00, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', '2a99b1ff-882b-487b-9047-433de96767de', 2, '2a99b1ff-882b-487b-9047-433de96767de', NULL, 500.00, false, NULL, NULL, 'active', '2025-10-28', 'warehouse lease ', DEFAULT, 1),
	('2a99b1ff-882b-487b-9047-433de96767de', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '5446331a-3e2e-4027-be2d-84f17315932e', NULL, 'Warehouse lease', NULL, NULL, NULL, '2025-02-25', '{120,30}', 300.00, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', '2a99b1ff-882b-487b-9047-433de96767de', 1, NULL, 'bb5158d2-c4e0-4ee7-97c8-753bc6d83678', NULL, false, NULL, NULL, 'archived', '2024-10-28', 'warehouse lease ', DEFAULT, 0),
	('1599c45c-20d7-4617-8323-9801b9632d0a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '10db1c72-9391-4491-8636-7902e58f451c', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'Fire permit', NULL, NULL, NULL, '2025-02-26', '{30,7,1}', NULL, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-02-20 09:00:00+00', '1599c45c-20d7-4617-8323-9801b9632d0a', 1, NULL, NULL, NULL, false, NULL, NULL, 'expired', '2025-01-27', 'fire permit ', DEFAULT, 0),
	('f95e9fce-d1cc-4499-871d-95277c07af71', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '17bc620d-d103-479d-ba4e-f2c18f0283ec', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'Health card', NULL, NULL, NULL, '2025-03-31', '{30,7,1}', NULL, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-03-01 08:58:00+00', 'f95e9fce-d1cc-4499-871d-95277c07af71', 1, NULL, NULL, NULL, false, NULL, NULL, 'expiring', '2025-03-01', 'health card ', DEFAULT, 0),
	('31adbbb0-e533-48f7-9e5b-def263465568', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '17bc620d-d103-479d-ba4e-f2c18f0283ec', NULL, 'Lift certificate', NULL, NULL, NULL, '2026-09-01', '{30,7,1}', NULL, 'USD', '', '{}', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2025-03-01 09:00:00+00', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', 2, '72832bee-8f73-4a7e-a466-a5bd87fb7d16', NULL, NULL, false, NULL, NULL, 'active', '2026-08-02', 'lift certificate ', DEFAULT, 1),
	('72832bee-8f73-4a7e-a466-a5bd87fb7d16', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '17bc620d-d103-479d-ba4e-f2c18f0283ec', NULL, 'Lift certificate', NULL, NULL, NULL, '2025-09-01', '{30,7,1}', NULL, 'USD', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-03-01 09:00:00+00', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', 1, NULL, '31adbbb0-e533-48f7-9e5b-def263465568', NULL, false, NULL, NULL, 'archived', '2025-08-02', 'lift certificate ', DEFAULT, 0),
	('e0382065-41df-4be2-a45f-7fe8717c50bb', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '0d78a2b4-453b-4d18-be42-48d86bdbb912', NULL, 'Fleet insurance', NULL, 'Meridian', NULL, '2025-06-03', '{30,7,1}', 2350.00, 'EUR', '', '{}', '4186e294-81a7-45db-a0f6-dcde8bf48f41', '2025-03-01 09:00:00+00', 'e0382065-41df-4be2-a45f-7fe8717c50bb', 1, NULL, NULL, NULL, false, NULL, NULL, 'active', '2025-05-04', 'fleet insurance  meridian', DEFAULT, 1);
INSERT INTO public.entitlements VALUES
	('fake.pro.1', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'pro', '2025-03-22 09:00:00+00', '2025-02-20 09:00:00+00');
INSERT INTO public.expense_series VALUES
	('493d692e-f5d0-47d0-a436-bd300d680b0b', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Business rates', 100.00, 'USD', 'quarterly', '2025-12-31', 'unpaid', '2025-03-05', 0, 12, '{}', '2025-02-20'),
	('b7ddb5de-f214-4f35-a845-eaf18f9ad1fa', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Cleaning', 100.00, 'USD', 'monthly', '2025-03-31', 'unpaid', '2025-02-10', 0, 2, '{}', '2025-02-20'),
	('18221616-2b69-4be1-8367-5fa85211bbce', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Software', 100.00, 'USD', 'quarterly', NULL, 'unpaid', '2025-02-15', 0, 14, '{}', '2025-02-20'),
	('f882e26b-f4e5-470d-91bd-f28e56ef0565', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Parking', 100.00, 'USD', 'monthly', '2025-03-31', 'unpaid', '2025-02-12', 0, 2, '{}', '2025-02-20'),
	('2859568e-85a4-42e6-9b42-ec1fa5093b3f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-01-31', 0, 14, '{3}', '2025-02-20');
INSERT INTO public.expenses VALUES
	('a832bba3-d9b9-4f85-a702-fde5591857f6', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-02-28', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 1, 0),
	('5b1e7d30-932c-44f2-8fd2-85d1b0fcdcce', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-03-31', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 2, 0),
	('7da69632-b44f-4315-9214-c1b2c63dccab', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-05-31', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 4, 0),
	('5ee4a18b-b6c3-48c3-8bd1-5267246f158b', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-06-30', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 5, 0),
	('56b95579-6811-412b-a34d-d5221479046f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-07-31', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 6, 0),
	('27ca26fa-b618-42f7-8e23-6ce7b1e96b87', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-08-31', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 7, 0),
	('677d24a9-9e2f-458f-b0ba-0638b3d6bd8d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-09-30', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 8, 0),
	('da3b9a8f-a2c4-438c-87c2-9779f5fe817f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-10-31', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 9, 0),
	('8c5898e9-de86-46b7-a945-d0be59f60325', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-11-30', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 10, 0),
	('25636edf-20de-441e-83bd-1cce4e10931d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2025-12-31', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 11, 0),
	('883c0e68-8a5d-4a40-86c5-c24a903b9050', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'paid', '2025-01-31', '2025-02-20', NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 0, 1),
	('e7bff6ad-14f0-4d1b-a0e7-564a9fc5835a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Cleaning', 100.00, 'USD', 'monthly', '2025-03-31', 'unpaid', '2025-02-10', NULL, NULL, 'b7ddb5de-f214-4f35-a845-eaf18f9ad1fa', 0, 0),
	('e12b9d79-2b2c-46a0-a9a7-3580fb30b370', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Cleaning', 100.00, 'USD', 'monthly', '2025-03-31', 'unpaid', '2025-03-10', NULL, NULL, 'b7ddb5de-f214-4f35-a845-eaf18f9ad1fa', 1, 0),
	('56c569c9-8220-41a4-8114-94aae4ca41e7', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Software', 100.00, 'USD', 'quarterly', NULL, 'unpaid', '2025-02-15', NULL, NULL, '18221616-2b69-4be1-8367-5fa85211bbce', 0, 0),
	('2997c3bc-0bcf-4cc8-a261-b332c9f17036', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Software', 100.00, 'USD', 'quarterly', NULL, 'unpaid', '2025-03-15', NULL, NULL, '18221616-2b69-4be1-8367-5fa85211bbce', 1, 0),
	('5f6d71cc-99c7-41f0-8927-2f958e5539ce', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Software', 100.00, 'USD', 'quarterly', NULL, 'unpaid', '2025-04-15', NULL, NULL, '18221616-2b69-4be1-8367-5fa85211bbce', 2, 0),
	('99f6c9e9-5ff5-46b1-8998-8b9c0e0298ce', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Parking', 100.00, 'USD', 'monthly', '2025-03-31', 'unpaid', '2025-02-12', NULL, NULL, 'f882e26b-f4e5-470d-91bd-f28e56ef0565', 0, 0),
	('1e351f74-d803-4013-9228-18e368e9695e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Parking', 100.00, 'USD', 'monthly', '2025-03-31', 'unpaid', '2025-03-12', NULL, NULL, 'f882e26b-f4e5-470d-91bd-f28e56ef0565', 1, 0),
	('f90fac1b-73c5-4cba-8170-846b1b954bcf', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Parking', 100.00, 'USD', 'none', NULL, 'unpaid', '2025-04-12', NULL, NULL, NULL, NULL, 0),
	('6e4cade3-0fd1-4478-b20b-a8dc139ac7c9', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Business rates', 100.00, 'USD', 'quarterly', '2025-12-31', 'unpaid', '2025-06-05', NULL, NULL, '493d692e-f5d0-47d0-a436-bd300d680b0b', 3, 0),
	('d3f8fde4-b5fa-4e8f-a4e6-da790dd315b1', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Business rates', 100.00, 'USD', 'quarterly', '2025-12-31', 'unpaid', '2025-09-05', NULL, NULL, '493d692e-f5d0-47d0-a436-bd300d680b0b', 6, 0),
	('7bfccd8c-3dc9-4251-b613-e820a2113143', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Business rates', 100.00, 'USD', 'quarterly', '2025-12-31', 'unpaid', '2025-12-05', NULL, NULL, '493d692e-f5d0-47d0-a436-bd300d680b0b', 9, 0),
	('7f4ea445-54e9-480b-97f6-e5fe05390586', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Business rates', 100.00, 'USD', 'quarterly', '2025-12-31', 'unpaid', '2025-03-05', NULL, NULL, '493d692e-f5d0-47d0-a436-bd300d680b0b', 0, 0),
	('51f5244c-702b-4e68-9e4a-583062fcdbde', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Water', 214.80, 'USD', 'none', NULL, 'paid', '2025-02-18', '2025-02-19', '50668b24-f40b-47b8-b5ba-55071d350bcf.png', NULL, NULL, 0),
	('a0ffbba8-9cda-41ea-b821-a5af2c8a39d8', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', '96a2eb2f-3b84-4389-b4ac-e063e319ba03', NULL, 'Repair', 465.00, 'USD', 'none', NULL, 'unpaid', '2025-02-14', NULL, NULL, NULL, NULL, 0),
	('6e840caa-f8b3-4c5b-8bb1-e607bcfeb504', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'New van', 21000.00, 'EUR', 'none', NULL, 'planned', '2025-05-01', NULL, NULL, NULL, NULL, 0),
	('c61af952-208f-4843-a752-ba6f959eee7f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Software', 100.00, 'USD', 'quarterly', NULL, 'unpaid', '2025-07-15', NULL, NULL, '18221616-2b69-4be1-8367-5fa85211bbce', 5, 0),
	('c60a07d8-a321-45fc-a36f-05f81f4809f1', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Software', 100.00, 'USD', 'quarterly', NULL, 'unpaid', '2025-10-15', NULL, NULL, '18221616-2b69-4be1-8367-5fa85211bbce', 8, 0),
	('d337cd2c-12e1-4728-b016-00b33273618f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Software', 100.00, 'USD', 'quarterly', NULL, 'unpaid', '2026-01-15', NULL, NULL, '18221616-2b69-4be1-8367-5fa85211bbce', 11, 0),
	('ff1f3d5f-4c97-46ab-bb40-b8cf75bfd455', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, 'b98d6f84-d2a3-4bd0-9783-674e2e13cf3c', NULL, 'bb5158d2-c4e0-4ee7-97c8-753bc6d83678', 'Warehouse lease', 500.00, 'USD', 'none', NULL, 'unpaid', '2025-02-20', NULL, NULL, NULL, NULL, 0),
	('2060e53a-68f9-41d0-b8ed-9d75952a87f9', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2026-01-31', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 12, 0),
	('7e2d7009-f8f0-4b5c-9aab-847e0d004a61', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2a99b1ff-882b-487b-9047-433de96767de', 'Office rent', 3200.00, 'USD', 'monthly', NULL, 'unpaid', '2026-02-28', NULL, NULL, '2859568e-85a4-42e6-9b42-ec1fa5093b3f', 13, 0),
	('e8ab1c0e-af42-4b38-b0bc-0dc7ebf1d6f4', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '049045e9-6ff6-4720-b291-922783c1c996', NULL, '472adbe6-879d-4632-b7b4-4ea62db3a80d', NULL, NULL, 'Stamps', 12.00, 'USD', 'none', NULL, 'unpaid', '2025-03-02', NULL, NULL, NULL, NULL, 0);
INSERT INTO public.files VALUES
	('b7fa9ec9-55d2-4ae2-a458-3a1f1781bdca.pdf', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'licence.pdf', 1345, 'ready', NULL, NULL, '2025-02-20 09:00:00+00'),
	('50668b24-f40b-47b8-b5ba-55071d350bcf.png', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'receipt.png', 107, 'ready', NULL, NULL, '2025-02-20 09:00:00+00');
INSERT INTO public.heartbeats VALUES
	('sweep', '2025-03-01 08:58:00+00');
INSERT INTO public.members OVERRIDING SYSTEM VALUE VALUES
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'b75615de-6a2c-4fbe-8176-696f89cfc71e', 5, 'former@harbor.example', 'Fay Moss', 'member', 'removed', false, 'en', '{"email": true, "inApp": true, "whatsapp": false}', NULL, false, NULL, NULL, NULL, NULL),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 2, 'manager@harbor.example', 'Marcus Bell', 'manager', 'active', false, 'en', '{"email": true, "inApp": true, "whatsapp": false}', NULL, false, NULL, NULL, NULL, NULL),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'ea85c7ac-fbfe-49d7-8a7c-a1d8146fdde6', 6, 'invited@harbor.example', 'invited', 'member', 'invited', false, 'en', '{"email": true, "inApp": true, "whatsapp": false}', NULL, false, NULL, NULL, '4c07e4cc-32b5-43e4-92ae-a336abc82218', '2025-03-06 09:00:00+00'),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'a6c18176-68a8-411e-8f41-9f1132ff51e0', 4, 'viewer@harbor.example', 'Victor Reyes', 'viewer', 'active', false, 'es', '{"email": true, "inApp": true, "whatsapp": false}', NULL, false, NULL, NULL, NULL, NULL),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 3, 'member@harbor.example', 'Mina Okafor', 'member', 'active', false, 'en', '{"email": true, "inApp": true, "whatsapp": true}', '+34612345678', true, NULL, NULL, NULL, NULL),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 1, 'owner@harbor.example', 'Olivia Hart', 'owner', 'active', false, 'en', '{"email": true, "inApp": true, "whatsapp": false}', NULL, false, NULL, 'd5eee8696524868612d6e22a396277ff464089b5cd8c916301ac0a5f8f3092be', NULL, NULL),
	('98596060-2f3f-4352-89c2-ba278bbe66fb', '244ffea3-15fd-4de0-b434-11f31b6a74f8', 7, 'duena@puerto.example', 'duena', 'owner', 'active', false, 'es', '{"email": true, "inApp": true, "whatsapp": false}', NULL, false, NULL, NULL, NULL, NULL);
INSERT INTO public.messages VALUES
	('54233fe6-e076-40aa-9866-271c95f30f4a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'general', 1, '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'Welcome, @Marcus Bell and @Victor Reyes', '{d15b3803-fe92-4313-b5da-22c3f3a5db76,a6c18176-68a8-411e-8f41-9f1132ff51e0}', '2025-02-20 09:00:00+00'),
	('7fedcab4-5fdd-4828-a2ee-4cef2770a051', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', 1, 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '@Mina Okafor is this in hand?', '{96a2eb2f-3b84-4389-b4ac-e063e319ba03}', '2025-02-20 09:00:00+00');
INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	('b1a44d30-7fca-4107-a936-83110829be5c', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 1, 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'mention', 'Olivia Hart mentioned you in General: “Welcome, @Marcus Bell and @Victor Reyes”', 'general', NULL, '4186e294-81a7-45db-a0f6-dcde8bf48f41', false, '2025-02-20 09:00:00+00'),
	('ad5e1add-9053-46f3-b344-e58e6a860e44', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 2, 'a6c18176-68a8-411e-8f41-9f1132ff51e0', 'mention', 'Olivia Hart te mencionó en General: «Welcome, @Marcus Bell and @Victor Reyes»', 'general', NULL, '4186e294-81a7-45db-a0f6-dcde8bf48f41', false, '2025-02-20 09:00:00+00'),
	('2babaf03-0e92-46be-9b24-df07015a6b3f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 3, '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'mention', 'Marcus Bell mentioned you on Trade licence: “@Mina Okafor is this in hand?”', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', false, '2025-02-20 09:00:00+00'),
	('8df23db1-96b2-4ab2-98f6-a2921aa2e61a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 6, '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'summary', 'Weekly summary: 2 documents are due within 30 days, 5 expenses overdue.', NULL, NULL, NULL, false, '2025-02-24 06:00:00+00'),
	('4acc4237-e6e4-4760-9cb3-b1edba936ef6', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 7, 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'summary', 'Weekly summary: 2 documents are due within 30 days, 5 expenses overdue.', NULL, NULL, NULL, false, '2025-02-24 06:00:00+00'),
	('705e6040-62e8-4813-a17e-bdc5c8d544fc', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 8, '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'summary', 'Weekly summary: 1 document is due within 30 days, 1 expense overdue.', NULL, NULL, NULL, false, '2025-02-24 06:00:00+00'),
	('6d9cf095-c3b4-4d94-918a-855092ce2d9f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 9, 'a6c18176-68a8-411e-8f41-9f1132ff51e0', 'summary', 'Resumen semanal: 2 documentos vencen en 30 días o menos, 5 gastos atrasados.', NULL, NULL, NULL, false, '2025-02-24 06:00:00+00'),
	('5c51f9a5-a0f7-4455-877a-43cf7150cb5d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 13, '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'expired', 'Fire permit expired yesterday (26 February 2025), and its renewal has not been started.', '1599c45c-20d7-4617-8323-9801b9632d0a', '1599c45c-20d7-4617-8323-9801b9632d0a', NULL, false, '2025-02-27 06:00:00+00'),
	('8d337353-8576-4fbf-a2ad-696b718984c1', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 14, 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'expired', 'Fire permit expired yesterday (26 February 2025), and its renewal has not been started.', '1599c45c-20d7-4617-8323-9801b9632d0a', '1599c45c-20d7-4617-8323-9801b9632d0a', NULL, false, '2025-02-27 06:00:00+00'),
	('2edaf0bf-ee4c-4ace-9a2a-9cba01a76622', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 15, '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'reminder', 'Trade licence expires in 7 days (8 March 2025).', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', NULL, false, '2025-03-01 06:00:00+00'),
	('ad650d93-032c-43e9-b561-a0a0ff86ccf4', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 16, '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'test', 'This is your test reminder', NULL, NULL, NULL, false, '2025-03-01 06:00:00+00'),
	('0f6fba9a-945e-43f0-a1f0-df2a159aa9ca', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 17, 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 'reminder', 'Health card expires in 30 days (31 March 2025).', 'f95e9fce-d1cc-4499-871d-95277c07af71', 'f95e9fce-d1cc-4499-871d-95277c07af71', NULL, false, '2025-03-01 08:58:00+00');
INSERT INTO public.people VALUES
	('a6c18176-68a8-411e-8f41-9f1132ff51e0', 'viewer@harbor.example', NULL),
	('b75615de-6a2c-4fbe-8176-696f89cfc71e', 'former@harbor.example', NULL),
	('ea85c7ac-fbfe-49d7-8a7c-a1d8146fdde6', 'invited@harbor.example', NULL),
	('244ffea3-15fd-4de0-b434-11f31b6a74f8', 'duena@puerto.example', NULL),
	('96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'member@harbor.example', NULL),
	('4186e294-81a7-45db-a0f6-dcde8bf48f41', 'owner@harbor.example', NULL),
	('d15b3803-fe92-4313-b5da-22c3f3a5db76', 'manager@harbor.example', NULL);
INSERT INTO public.rate_limits VALUES
	('invitationsFromWorkspace:d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 5, 1799473325613),
	('testRemindersForPerson:4186e294-81a7-45db-a0f6-dcde8bf48f41', 1, 1799387830641),
	('codesForAddress:manager@harbor.example', 1, 1799387830756),
	('dailyCodesForAddress:manager@harbor.example', 1, 1799473330759),
	('codesFromSource:127.0.0.1', 2, 1799387830749),
	('codesForAddress:member@harbor.example', 1, 1799387830785),
	('dailyCodesForAddress:member@harbor.example', 1, 1799473330786);
INSERT INTO public.read_marks VALUES
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'general', NULL, '4186e294-81a7-45db-a0f6-dcde8bf48f41', 0, 1),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', 'd15b3803-fe92-4313-b5da-22c3f3a5db76', 0, 1),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'general', NULL, '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 1, 1);
INSERT INTO public.reminder_steps VALUES
	('64b8a0dd-600b-4913-b9e0-b85d3fff81d3', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '2025-03-08', 'reminder', '2025-03-07', 'scheduled'),
	('ddfdca8c-404f-4133-ad88-feb1ce480f2a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '2025-03-08', 'reminder', '2025-03-08', 'scheduled'),
	('29edc2af-cea5-4650-9f9e-b77b9767162f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '2025-03-08', 'notStarted', '2025-03-05', 'scheduled'),
	('14ff8271-e996-4c7b-a471-e8124cc8efe4', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '2025-03-08', 'lastDay', '2025-03-07', 'scheduled'),
	('7889515a-7a64-43f9-91a4-0e0ee5d75512', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '2025-03-08', 'expired', '2025-03-09', 'scheduled'),
	('16295f78-d0f1-4743-a43c-adabddae4173', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'ea3254c8-0f12-4c59-9109-4050e308bcee', '2025-12-01', 'reminder', '2025-11-01', 'scheduled'),
	('830b43d3-3d01-4edd-9c37-489d119c69c7', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'ea3254c8-0f12-4c59-9109-4050e308bcee', '2025-12-01', 'reminder', '2025-11-24', 'scheduled'),
	('d4c0d588-21dd-4511-8813-2bd40bd831a3', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'ea3254c8-0f12-4c59-9109-4050e308bcee', '2025-12-01', 'reminder', '2025-11-30', 'scheduled'),
	('d3425199-2153-4e54-9d45-b9eefcb79f7b', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'ea3254c8-0f12-4c59-9109-4050e308bcee', '2025-12-01', 'reminder', '2025-12-01', 'scheduled'),
	('778661a3-a6a9-4563-bf98-ce370cd3860a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'ea3254c8-0f12-4c59-9109-4050e308bcee', '2025-12-01', 'notStarted', '2025-11-28', 'scheduled'),
	('d316f6bd-b8ef-4604-aa82-c9efd9f43e46', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'ea3254c8-0f12-4c59-9109-4050e308bcee', '2025-12-01', 'lastDay', '2025-11-30', 'scheduled'),
	('de76fd45-2213-4b00-ad73-d1db7df2adab', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'ea3254c8-0f12-4c59-9109-4050e308bcee', '2025-12-01', 'expired', '2025-12-02', 'scheduled'),
	('9af9b82b-b21b-4247-99b4-df1b270ac0f5', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', '2025-04-01', 'reminder', '2025-03-02', 'cancelled'),
	('baf00dc9-60c8-4d61-9391-8e2c0ddaefdd', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', '2025-04-01', 'reminder', '2025-03-25', 'cancelled'),
	('7e931dfa-fe0d-4ec7-ab10-aa1c89e3fedb', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', '2025-04-01', 'reminder', '2025-03-31', 'cancelled'),
	('1c19eeff-ab40-458e-9c2c-543b3b183c31', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', '2025-04-01', 'reminder', '2025-04-01', 'cancelled'),
	('0a55cc95-b58d-4b80-aebb-070b51357706', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', '2025-04-01', 'notStarted', '2025-03-29', 'cancelled'),
	('ccccce8e-d9c2-4f48-899b-741fae26b86d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', '2025-04-01', 'lastDay', '2025-03-31', 'cancelled'),
	('0c8109f2-5dbb-4b62-87cb-ab5e5efcc445', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '3483bc91-ef0b-4fe3-bed2-98b93e62c1c1', '2025-04-01', 'expired', '2025-04-02', 'cancelled'),
	('bb343b20-5b2e-4c2e-986b-1d155e87d3b1', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-01', 'reminder', '2025-05-02', 'cancelled'),
	('c3511ebf-9297-4ce5-88bc-fd16f7a333bd', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-01', 'reminder', '2025-05-25', 'cancelled'),
	('9d77ccdb-77ea-4228-becd-c1f189d12560', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-01', 'reminder', '2025-05-31', 'cancelled'),
	('0e344e6b-72c5-4853-8c22-dc3dd406c4b9', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-01', 'reminder', '2025-06-01', 'cancelled'),
	('43768f29-71f8-4860-bbc7-2bd7ae4a388d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-01', 'notStarted', '2025-05-29', 'cancelled'),
	('5613b9e8-52f4-420e-9eb6-dfa116228510', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-01', 'lastDay', '2025-05-31', 'cancelled'),
	('4272a36d-7541-4f3a-9199-da42e0b7220a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-01', 'expired', '2025-06-02', 'cancelled'),
	('ea7fe97b-64de-453e-aa38-462374a515f0', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-03', 'reminder', '2025-05-04', 'scheduled'),
	('ffd88f18-fa31-4f05-9a79-6e7d34b7d0ba', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-03', 'reminder', '2025-05-27', 'scheduled'),
	('5d2333d7-02f2-4154-9576-b8758cbda1b6', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-03', 'reminder', '2025-06-02', 'scheduled'),
	('7ac6dfe0-4498-4b92-8168-3fbc5de7b40c', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-03', 'reminder', '2025-06-03', 'scheduled'),
	('d33b83b2-39a4-49fa-85b2-d41aacb0a7fd', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-03', 'notStarted', '2025-05-31', 'scheduled'),
	('acd3ecb8-3a0a-4b3a-82e8-1c96a05c0e4e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-03', 'lastDay', '2025-06-02', 'scheduled'),
	('1b145599-ab05-4b5d-8fbf-527d90ab407c', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'e0382065-41df-4be2-a45f-7fe8717c50bb', '2025-06-03', 'expired', '2025-06-04', 'scheduled'),
	('759373cc-d1d8-4232-88a0-61260e0992e7', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f0d1faf9-e5a6-40bb-825c-3dfd1c697047', '2025-07-01', 'reminder', '2025-06-01', 'scheduled'),
	('09152b08-a427-42e6-acd2-bdde173a755a', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f0d1faf9-e5a6-40bb-825c-3dfd1c697047', '2025-07-01', 'reminder', '2025-06-24', 'scheduled'),
	('8aca4f49-0c8a-4d24-86b8-0e9a11649d42', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f0d1faf9-e5a6-40bb-825c-3dfd1c697047', '2025-07-01', 'reminder', '2025-06-30', 'scheduled'),
	('a62c2610-dfd7-4da4-976d-817e14086f9f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f0d1faf9-e5a6-40bb-825c-3dfd1c697047', '2025-07-01', 'reminder', '2025-07-01', 'scheduled'),
	('39c40406-c15b-4cf0-92a1-2ed012cd72af', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f0d1faf9-e5a6-40bb-825c-3dfd1c697047', '2025-07-01', 'notStarted', '2025-06-28', 'scheduled'),
	('4e4bddd0-220e-4c9d-8a67-5591a35c35c9', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f0d1faf9-e5a6-40bb-825c-3dfd1c697047', '2025-07-01', 'lastDay', '2025-06-30', 'scheduled'),
	('dc4c6e56-b6e0-4ca2-bb86-154dfc6b631d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f0d1faf9-e5a6-40bb-825c-3dfd1c697047', '2025-07-01', 'expired', '2025-07-02', 'scheduled'),
	('4b908df3-173a-4e9a-b76f-c65006f81f68', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9f27be53-9977-4e3a-affd-d2a31df99897', '2025-08-01', 'reminder', '2025-07-02', 'scheduled'),
	('19ed22e2-8d1e-4b7a-ba76-70cf288cc044', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9f27be53-9977-4e3a-affd-d2a31df99897', '2025-08-01', 'reminder', '2025-07-25', 'scheduled'),
	('190a4741-09c9-4da0-8062-59870f7ac213', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9f27be53-9977-4e3a-affd-d2a31df99897', '2025-08-01', 'reminder', '2025-07-31', 'scheduled'),
	('edbd4858-fc81-4883-a693-fea4ab062fd8', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9f27be53-9977-4e3a-affd-d2a31df99897', '2025-08-01', 'reminder', '2025-08-01', 'scheduled'),
	('f4789a7d-1e63-4df9-90f4-84aeccb36daf', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9f27be53-9977-4e3a-affd-d2a31df99897', '2025-08-01', 'notStarted', '2025-07-29', 'scheduled'),
	('79c25368-6790-4d06-8c6e-4b2813ad9a87', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9f27be53-9977-4e3a-affd-d2a31df99897', '2025-08-01', 'lastDay', '2025-07-31', 'scheduled'),
	('42124f86-b6c4-4e75-912e-0be9f1235c42', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9f27be53-9977-4e3a-affd-d2a31df99897', '2025-08-01', 'expired', '2025-08-02', 'scheduled'),
	('c25ca5c2-626a-4272-8ec9-cbdf44f41d5e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '2a99b1ff-882b-487b-9047-433de96767de', '2025-02-25', 'reminder', '2025-02-25', 'cancelled'),
	('fb45732e-ad97-48dc-9b94-4f74c0a26d5f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '2a99b1ff-882b-487b-9047-433de96767de', '2025-02-25', 'notStarted', '2025-02-22', 'cancelled'),
	('69dac23f-e89a-4dd8-9774-5c17b34de53c', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '2a99b1ff-882b-487b-9047-433de96767de', '2025-02-25', 'lastDay', '2025-02-24', 'cancelled'),
	('0142db40-c729-47b6-b099-42e28d930822', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '2a99b1ff-882b-487b-9047-433de96767de', '2025-02-25', 'expired', '2025-02-26', 'cancelled'),
	('1e267fe0-b3c6-4f90-9f12-9291d60a5571', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1599c45c-20d7-4617-8323-9801b9632d0a', '2025-02-26', 'notStarted', '2025-02-23', 'done'),
	('2fdb2439-8cd4-4af3-a0d2-8f5c16d73662', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1599c45c-20d7-4617-8323-9801b9632d0a', '2025-02-26', 'reminder', '2025-02-25', 'done'),
	('dc7e3597-3c02-4311-814a-34ec309e9670', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1599c45c-20d7-4617-8323-9801b9632d0a', '2025-02-26', 'lastDay', '2025-02-25', 'done'),
	('9b60a139-0725-4263-81c6-c12ef5d71b25', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1599c45c-20d7-4617-8323-9801b9632d0a', '2025-02-26', 'reminder', '2025-02-26', 'done'),
	('52fd42f4-04c8-4dbd-98dd-e605ac8e7046', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '1599c45c-20d7-4617-8323-9801b9632d0a', '2025-02-26', 'expired', '2025-02-27', 'done'),
	('c66c5946-7738-4399-9af9-96257266b449', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '2025-03-08', 'reminder', '2025-03-01', 'done'),
	('f78ba780-1654-474d-8c20-9e9024ea741e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', '2025-09-01', 'reminder', '2025-08-02', 'cancelled'),
	('8b9202c9-e20e-4710-a290-77041743ef72', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', '2025-09-01', 'reminder', '2025-08-25', 'cancelled'),
	('61bce1cb-7abc-43f2-b16c-7b51c755bf4d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', '2025-09-01', 'reminder', '2025-08-31', 'cancelled'),
	('9ad5d6b4-7f7d-4be0-85a4-e6d2499c3091', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', '2025-09-01', 'reminder', '2025-09-01', 'cancelled'),
	('269cd488-eded-490b-baff-db4f945a6f6b', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'bb5158d2-c4e0-4ee7-97c8-753bc6d83678', '2026-02-25', 'reminder', '2025-10-28', 'scheduled'),
	('f463381f-01ab-47c5-b5cb-3e9a19195c2d', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'bb5158d2-c4e0-4ee7-97c8-753bc6d83678', '2026-02-25', 'reminder', '2026-01-26', 'scheduled'),
	('dcb0e91a-b008-44fd-aa77-ef1a1b2b37be', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'bb5158d2-c4e0-4ee7-97c8-753bc6d83678', '2026-02-25', 'reminder', '2026-02-25', 'scheduled'),
	('e4553efe-35d1-4d29-a3d2-f856d8e76cdd', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'bb5158d2-c4e0-4ee7-97c8-753bc6d83678', '2026-02-25', 'notStarted', '2026-02-22', 'scheduled'),
	('50738e51-adf5-4f2a-800b-7729c644c882', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'bb5158d2-c4e0-4ee7-97c8-753bc6d83678', '2026-02-25', 'lastDay', '2026-02-24', 'scheduled'),
	('01fd38ae-ea19-415c-819a-206094bf5434', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'bb5158d2-c4e0-4ee7-97c8-753bc6d83678', '2026-02-25', 'expired', '2026-02-26', 'scheduled'),
	('7beb5764-1db9-47fe-a663-98a54aa169b5', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f95e9fce-d1cc-4499-871d-95277c07af71', '2025-03-31', 'reminder', '2025-03-24', 'scheduled'),
	('f62d0dd5-6507-4c3a-ba1c-aaf2b84fca69', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f95e9fce-d1cc-4499-871d-95277c07af71', '2025-03-31', 'reminder', '2025-03-30', 'scheduled'),
	('0736cde0-7d08-49b0-b979-4af76d60097f', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f95e9fce-d1cc-4499-871d-95277c07af71', '2025-03-31', 'reminder', '2025-03-31', 'scheduled'),
	('9de98d0d-c9ec-4d57-88db-7a9e3cc437ef', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f95e9fce-d1cc-4499-871d-95277c07af71', '2025-03-31', 'notStarted', '2025-03-28', 'scheduled'),
	('e94973d2-bcf6-4ea9-9b70-e11ed192d1ff', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f95e9fce-d1cc-4499-871d-95277c07af71', '2025-03-31', 'lastDay', '2025-03-30', 'scheduled'),
	('d8fff367-b558-4406-9cd6-d9a15819ee52', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f95e9fce-d1cc-4499-871d-95277c07af71', '2025-03-31', 'expired', '2025-04-01', 'scheduled'),
	('548b5ddb-5d70-4621-8146-52ddb43bc193', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'f95e9fce-d1cc-4499-871d-95277c07af71', '2025-03-31', 'reminder', '2025-03-01', 'done'),
	('da71962a-76a3-456c-84ae-8fe37ecc3d8e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '31adbbb0-e533-48f7-9e5b-def263465568', '2026-09-01', 'reminder', '2026-08-02', 'scheduled'),
	('6ab1d93a-1a5e-4ed4-88a8-cbd22cb259c6', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '31adbbb0-e533-48f7-9e5b-def263465568', '2026-09-01', 'reminder', '2026-08-25', 'scheduled'),
	('7ecea1d0-60ce-41c7-9944-f5beefa0f23b', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '31adbbb0-e533-48f7-9e5b-def263465568', '2026-09-01', 'reminder', '2026-08-31', 'scheduled'),
	('229e5192-6824-4165-b581-e3616ea2da13', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '31adbbb0-e533-48f7-9e5b-def263465568', '2026-09-01', 'reminder', '2026-09-01', 'scheduled'),
	('ab4afc59-12d8-409f-b1ff-680f06195a71', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '31adbbb0-e533-48f7-9e5b-def263465568', '2026-09-01', 'notStarted', '2026-08-29', 'scheduled'),
	('d684ff4a-97bb-4b15-b54c-67819fb67eec', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '31adbbb0-e533-48f7-9e5b-def263465568', '2026-09-01', 'lastDay', '2026-08-31', 'scheduled'),
	('f7ad52b8-ba8d-4117-937b-cb0850e473d9', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '31adbbb0-e533-48f7-9e5b-def263465568', '2026-09-01', 'expired', '2026-09-02', 'scheduled'),
	('73c9fe6b-6482-4669-b636-59f2ff1d4d18', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', '2025-09-01', 'notStarted', '2025-08-29', 'cancelled'),
	('e74db641-a201-418e-8075-ebaab8ba49ac', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', '2025-09-01', 'lastDay', '2025-08-31', 'cancelled'),
	('dab45556-db72-4138-abe5-2b2b327932c2', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '72832bee-8f73-4a7e-a466-a5bd87fb7d16', '2025-09-01', 'expired', '2025-09-02', 'cancelled');
INSERT INTO public.scans VALUES
	('8ff59402-84aa-4bd2-a829-f8a93cf8ba2e', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'b7fa9ec9-55d2-4ae2-a458-3a1f1781bdca.pdf', 'done', '{"title":{"value":"Trade Licence","confidence":0.68,"page":1,"box":{"x":0.02,"y":0.0993,"width":0.1396,"height":0.1753},"alternatives":[{"value":"Licence","confidence":0.53,"page":1,"box":{"x":0.02,"y":0.2727,"width":0.2305,"height":0.1753}}]},"issuer":null,"number":{"value":"TL-004417","confidence":0.95,"page":1,"box":{"x":0.1417,"y":0.2727,"width":0.1088,"height":0.1753},"alternatives":[]},"issueDate":null,"expiryDate":{"value":"2025-03-08","confidence":0.96,"page":1,"box":{"x":0.1222,"y":0.4461,"width":0.1376,"height":0.1754},"alternatives":[]},"amount":null}', '[{"page":1,"width":1400,"height":210}]', NULL, '2025-02', '2025-02-20 09:00:00+00');
INSERT INTO public.sessions VALUES
	('1b7994fc-4656-4852-9849-55819031cdbc', '96a2eb2f-3b84-4389-b4ac-e063e319ba03', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '0eaff59bc0df66b31df7d7be7404127fc34ff9744f7d7839828429037c00ca51', NULL, '2026-04-05 09:00:00+00'),
	('cbeeff70-0656-4851-be3e-1250e7dea5c3', '4186e294-81a7-45db-a0f6-dcde8bf48f41', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '45f09f6d76b04f6f02c33608b6ee0edadd14df04250598163940d7878a1858aa', NULL, '2026-04-05 09:00:00+00');
INSERT INTO public.share_links VALUES
	('7077724c-c7b7-49ba-b464-667ea55021cc', 'd2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '394fa731cf21482a4e024164822c6e6b282c3991f122df14a6f520830f063e38', 1, 'd15b3803-fe92-4313-b5da-22c3f3a5db76', '2025-02-20 09:00:00+00', '2025-03-22 09:00:00+00');
INSERT INTO public.sign_in_codes VALUES
	('manager@harbor.example', '1a57224dac9f822b9aa88854de118b16702392c7a840f32e0e75a45125c214b0', 0, '2025-03-01 09:10:00+00');
INSERT INTO public.threads OVERRIDING SYSTEM VALUE VALUES
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'general', NULL, 1, 1),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', '9bc4ba00-e331-4bb8-90b5-16030c3dc8b4', 2, 1);
INSERT INTO public.whatsapp_failures VALUES
	('wamid.e4824ca6-e0cc-4aa1-91a5-39747f0c1035', 131026, '2025-03-01 06:00:00+00');
INSERT INTO public.workspaces VALUES
	('98596060-2f3f-4352-89c2-ba278bbe66fb', 'Grupo Puerto', 'EUR', 'Europe/Madrid', '{30,7,1}', 'free', 'free', '2025-03-01', '2025-02-20 09:00:00+00'),
	('d2e9f2d2-b0cf-43b0-b7ef-6aa91a8b6422', 'Harbor Group', 'USD', 'UTC', '{30,7,1}', 'pro', 'free', '2025-03-01', '2025-02-20 09:00:00+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
SELECT pg_catalog.setval('public.branches_position_seq', 2, true);
SELECT pg_catalog.setval('public.categories_position_seq', 31, true);
SELECT pg_catalog.setval('public.companies_position_seq', 1, true);
SELECT pg_catalog.setval('public.members_position_seq', 7, true);
SELECT pg_catalog.setval('public.notifications_position_seq', 17, true);
SELECT pg_catalog.setval('public.threads_position_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.answered_writes
    ADD CONSTRAINT answered_writes_workspace_id_uid_key_hash_pk PRIMARY KEY (workspace_id, uid, key_hash);
ALTER TABLE ONLY public.branches
    ADD CONSTRAINT branches_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_pkey PRIMARY KEY (purchase_id);
ALTER TABLE ONLY public.expense_series
    ADD CONSTRAINT expense_series_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.heartbeats
    ADD CONSTRAINT heartbeats_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_workspace_id_uid_pk PRIMARY KEY (workspace_id, uid);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.people
    ADD CONSTRAINT people_email_unique UNIQUE (email);
ALTER TABLE ONLY public.people
    ADD CONSTRAINT people_pkey PRIMARY KEY (uid);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.read_marks
    ADD CONSTRAINT read_marks_workspace_id_thread_id_uid_pk PRIMARY KEY (workspace_id, thread_id, uid);
ALTER TABLE ONLY public.reminder_steps
    ADD CONSTRAINT reminder_steps_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT share_links_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT "share_links_tokenHash_unique" UNIQUE (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_workspace_id_thread_id_pk PRIMARY KEY (workspace_id, thread_id);
ALTER TABLE ONLY public.whatsapp_failures
    ADD CONSTRAINT whatsapp_failures_pkey PRIMARY KEY (message_id);
ALTER TABLE ONLY public.workspaces
    ADD CONSTRAINT workspaces_pkey PRIMARY KEY (id);
CREATE INDEX answered_writes_created_at_index ON public.answered_writes USING btree (created_at);
CREATE INDEX branches_company_id_index ON public.branches USING btree (company_id);
CREATE INDEX branches_workspace_id_position_index ON public.branches USING btree (workspace_id, "position");
CREATE INDEX categories_workspace_id_position_index ON public.categories USING btree (workspace_id, "position");
CREATE INDEX companies_workspace_id_position_index ON public.companies USING btree (workspace_id, "position");
CREATE INDEX deliveries_by_whatsapp_message ON public.deliveries USING btree (whats_app_message_id) WHERE (whats_app_message_id IS NOT NULL);
CREATE INDEX deliveries_failing ON public.deliveries USING btree (workspace_id) WHERE (failure_reason IS NOT NULL);
CREATE INDEX deliveries_of_summaries ON public.deliveries USING btree (recipient_uid, useful_until) WHERE (step_id IS NULL);
CREATE INDEX deliveries_step_id_index ON public.deliveries USING btree (step_id);
CREATE INDEX deliveries_waiting ON public.deliveries USING btree (workspace_id, channel, next_attempt_at) WHERE (state = 'scheduled'::text);
CREATE INDEX deliveries_workspace_id_index ON public.deliveries USING btree (workspace_id);
CREATE INDEX documents_branch_id_sort_date_index ON public.documents USING btree (branch_id, sort_date);
CREATE INDEX documents_by_company ON public.documents USING btree (company_id, workspace_id, sort_date, status, expiring_from, responsible_uid);
CREATE INDEX documents_by_expiry ON public.documents USING btree (workspace_id, sort_date, id, status, search_text);
CREATE INDEX documents_by_file ON public.documents USING gin (file_keys) WITH (gin_pending_list_limit='256');
CREATE INDEX documents_by_responsible ON public.documents USING btree (responsible_uid, workspace_id, sort_date, status, expiring_from);
CREATE INDEX documents_category_id_sort_date_index ON public.documents USING btree (category_id, sort_date);
CREATE INDEX documents_costs ON public.documents USING btree (workspace_id, sort_date, currency, expiring_from, renewal_cost) WHERE (status <> 'archived'::text);
CREATE INDEX documents_counts ON public.documents USING btree (workspace_id, sort_date, expiring_from) WHERE (status <> 'archived'::text);
CREATE UNIQUE INDEX documents_lasting_id_version_index ON public.documents USING btree (lasting_id, version);
CREATE INDEX documents_search ON public.documents USING gin (search_text public.gin_trgm_ops) WITH (gin_pending_list_limit='256');
CREATE INDEX entitlements_workspace_id_index ON public.entitlements USING btree (workspace_id);
CREATE INDEX expense_series_branch_id_index ON public.expense_series USING btree (branch_id);
CREATE INDEX expense_series_category_id_index ON public.expense_series USING btree (category_id);
CREATE INDEX expense_series_company_id_index ON public.expense_series USING btree (company_id);
CREATE INDEX expense_series_document_id_index ON public.expense_series USING btree (document_id);
CREATE INDEX expense_series_workspace_id_index ON public.expense_series USING btree (workspace_id);
CREATE INDEX expenses_amounts ON public.expenses USING btree (workspace_id, due_date, currency, status, amount, category_id);
CREATE INDEX expenses_branch_id_due_date_index ON public.expenses USING btree (branch_id, due_date);
CREATE INDEX expenses_by_company ON public.expenses USING btree (company_id, workspace_id, due_date, status, responsible_uid);
CREATE INDEX expenses_by_due_date ON public.expenses USING btree (workspace_id, due_date, id);
CREATE INDEX expenses_by_responsible ON public.expenses USING btree (responsible_uid, workspace_id, due_date, status);
CREATE INDEX expenses_category_id_due_date_index ON public.expenses USING btree (category_id, due_date);
CREATE INDEX expenses_document_id_index ON public.expenses USING btree (document_id);
CREATE INDEX expenses_receipt_key_index ON public.expenses USING btree (receipt_key);
CREATE UNIQUE INDEX expenses_series_id_series_index_index ON public.expenses USING btree (series_id, series_index);
CREATE INDEX expenses_workspace_id_status_due_date_index ON public.expenses USING btree (workspace_id, status, due_date);
CREATE INDEX files_unused_since_index ON public.files USING btree (unused_since);
CREATE INDEX files_without_thumbnail ON public.files USING btree (created_at) WHERE (thumbnail = 'pending'::text);
CREATE INDEX files_workspace_id_index ON public.files USING btree (workspace_id);
CREATE INDEX members_feed_token_hash_index ON public.members USING btree (feed_token_hash);
CREATE INDEX members_uid_index ON public.members USING btree (uid);
CREATE UNIQUE INDEX messages_workspace_id_thread_id_position_index ON public.messages USING btree (workspace_id, thread_id, "position");
CREATE INDEX notifications_by_author ON public.notifications USING btree (author_uid) WHERE (author_uid IS NOT NULL);
CREATE INDEX notifications_document_id_index ON public.notifications USING btree (document_id);
CREATE INDEX notifications_unread ON public.notifications USING btree (workspace_id, uid) WHERE (NOT read);
CREATE INDEX notifications_workspace_id_uid_position_index ON public.notifications USING btree (workspace_id, uid, "position");
CREATE INDEX read_marks_uid_index ON public.read_marks USING btree (uid);
CREATE UNIQUE INDEX reminder_steps_once ON public.reminder_steps USING btree (document_id, expiry_date, kind, fire_date);
CREATE INDEX reminder_steps_scheduled ON public.reminder_steps USING btree (workspace_id, fire_date) WHERE (state = 'scheduled'::text);
CREATE INDEX reminder_steps_workspace_id_index ON public.reminder_steps USING btree (workspace_id);
CREATE INDEX scans_pending ON public.scans USING btree (created_at) WHERE (state = 'pending'::text);
CREATE INDEX scans_workspace_id_month_index ON public.scans USING btree (workspace_id, month);
CREATE INDEX sessions_previous_token_hash_index ON public.sessions USING btree (previous_token_hash);
CREATE INDEX sessions_token_hash_index ON public.sessions USING btree (token_hash);
CREATE INDEX sessions_uid_index ON public.sessions USING btree (uid);
CREATE INDEX share_links_document_id_index ON public.share_links USING btree (document_id);
CREATE INDEX share_links_workspace_id_index ON public.share_links USING btree (workspace_id);
CREATE INDEX threads_lasting_id_index ON public.threads USING btree (lasting_id);
CREATE INDEX threads_workspace_id_position_index ON public.threads USING btree (workspace_id, "position");
ALTER TABLE ONLY public.answered_writes
    ADD CONSTRAINT answered_writes_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.branches
    ADD CONSTRAINT branches_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.branches
    ADD CONSTRAINT branches_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_step_id_reminder_steps_id_fk FOREIGN KEY (step_id) REFERENCES public.reminder_steps(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_branch_id_branches_id_fk FOREIGN KEY (branch_id) REFERENCES public.branches(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_category_id_categories_id_fk FOREIGN KEY (category_id) REFERENCES public.categories(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.entitlements
    ADD CONSTRAINT entitlements_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expense_series
    ADD CONSTRAINT expense_series_branch_id_branches_id_fk FOREIGN KEY (branch_id) REFERENCES public.branches(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expense_series
    ADD CONSTRAINT expense_series_category_id_categories_id_fk FOREIGN KEY (category_id) REFERENCES public.categories(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expense_series
    ADD CONSTRAINT expense_series_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expense_series
    ADD CONSTRAINT expense_series_document_id_documents_id_fk FOREIGN KEY (document_id) REFERENCES public.documents(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.expense_series
    ADD CONSTRAINT expense_series_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_branch_id_branches_id_fk FOREIGN KEY (branch_id) REFERENCES public.branches(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_category_id_categories_id_fk FOREIGN KEY (category_id) REFERENCES public.categories(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_document_id_documents_id_fk FOREIGN KEY (document_id) REFERENCES public.documents(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_series_id_expense_series_id_fk FOREIGN KEY (series_id) REFERENCES public.expense_series(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_fk FOREIGN KEY (workspace_id, thread_id) REFERENCES public.threads(workspace_id, thread_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_document_id_documents_id_fk FOREIGN KEY (document_id) REFERENCES public.documents(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.read_marks
    ADD CONSTRAINT read_marks_thread_fk FOREIGN KEY (workspace_id, thread_id) REFERENCES public.threads(workspace_id, thread_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reminder_steps
    ADD CONSTRAINT reminder_steps_document_id_documents_id_fk FOREIGN KEY (document_id) REFERENCES public.documents(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reminder_steps
    ADD CONSTRAINT reminder_steps_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.scans
    ADD CONSTRAINT scans_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_uid_people_uid_fk FOREIGN KEY (uid) REFERENCES public.people(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT share_links_document_id_documents_id_fk FOREIGN KEY (document_id) REFERENCES public.documents(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT share_links_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_lasting_id_documents_id_fk FOREIGN KEY (lasting_id) REFERENCES public.documents(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_workspace_id_workspaces_id_fk FOREIGN KEY (workspace_id) REFERENCES public.workspaces(id) ON DELETE CASCADE;
