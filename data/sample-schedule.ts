import { earlierUpdateOf } from './sample-earlier-update';

/** Cells are separated by tabs. */
const TEXT = `ERMHDR	8.2	2027-01-04	Project	admin	admin	sample	Project Management	USD
%T	MEMOTYPE
%F	memo_type_id	memo_type
%R	1	Site note
%R	2	Delay
%T	PROJECT
%F	proj_id	proj_short_name	clndr_id	last_recalc_date	critical_path_type	critical_drtn_hr_cnt	export_flag
%R	1	MCHC	1	2027-01-04 07:00	CT_TotFloat	0	Y
%T	CALENDAR
%F	clndr_id	default_flag	clndr_name	day_hr_cnt	clndr_data
%R	1	Y	Monday to Friday	8	(0||CalendarData()((0||DaysOfWeek()((0||1()())(0||2()((0||0(s|07:00|f|15:00)())))(0||3()((0||0(s|07:00|f|15:00)())))(0||4()((0||0(s|07:00|f|15:00)())))(0||5()((0||0(s|07:00|f|15:00)())))(0||6()((0||0(s|07:00|f|15:00)())))(0||7()())))(0||Exceptions()((0||0(d|46272)())(0||1(d|46352)())(0||2(d|46353)())(0||3(d|46380)())(0||4(d|46381)())(0||5(d|46388)())(0||6(d|46405)())(0||7(d|46538)())(0||8(d|46573)())))))
%R	2	N	Monday to Saturday	8	(0||CalendarData()((0||DaysOfWeek()((0||1()())(0||2()((0||0(s|07:00|f|15:00)())))(0||3()((0||0(s|07:00|f|15:00)())))(0||4()((0||0(s|07:00|f|15:00)())))(0||5()((0||0(s|07:00|f|15:00)())))(0||6()((0||0(s|07:00|f|15:00)())))(0||7()((0||0(s|07:00|f|15:00)())))))(0||Exceptions()((0||0(d|46272)())(0||1(d|46352)())(0||2(d|46353)())(0||3(d|46380)())(0||4(d|46381)())(0||5(d|46382)())(0||6(d|46388)())(0||7(d|46405)())(0||8(d|46538)())(0||9(d|46573)())))))
%R	3	N	Every day (curing)	8	(0||CalendarData()((0||DaysOfWeek()((0||1()((0||0(s|07:00|f|15:00)())))(0||2()((0||0(s|07:00|f|15:00)())))(0||3()((0||0(s|07:00|f|15:00)())))(0||4()((0||0(s|07:00|f|15:00)())))(0||5()((0||0(s|07:00|f|15:00)())))(0||6()((0||0(s|07:00|f|15:00)())))(0||7()((0||0(s|07:00|f|15:00)())))))(0||Exceptions()())))
%T	PROJWBS
%F	wbs_id	proj_id	seq_num	proj_node_flag	wbs_short_name	wbs_name	parent_wbs_id
%R	1	1	0	Y	MCHC	Mill Creek Health Center
%R	2	1	2	N	PR	Start-up and procurement	1
%R	3	1	3	N	SW	Site work	1
%R	4	1	4	N	EN	Enabling works	3
%R	5	1	5	N	EX	External works	3
%R	6	1	6	N	FD	Foundations	1
%R	7	1	7	N	FR	Frame	1
%R	8	1	8	N	F2	Level 2 deck	7
%R	9	1	9	N	F3	Level 3 deck	7
%R	10	1	10	N	F4	Roof deck	7
%R	11	1	11	N	SR	Stairs	7
%R	12	1	12	N	EV	Envelope	1
%R	13	1	13	N	RF	Roof	12
%R	14	1	14	N	NE	North and east walls	12
%R	15	1	15	N	SO	South and west walls	12
%R	16	1	16	N	IN	Interiors	1
%R	17	1	17	N	L1	Level 1 - Reception and imaging	16
%R	18	1	18	N	L2	Level 2 - Clinics	16
%R	19	1	19	N	L3	Level 3 - Therapy and offices	16
%R	20	1	20	N	BS	Building services	1
%R	21	1	21	N	CX	Commissioning and handover	1
%T	RSRC
%F	rsrc_id	rsrc_short_name	rsrc_name
%R	1	GC	General contractor
%R	2	EW	Earthworks
%R	3	RB	Rebar
%R	4	CO	Concrete
%R	5	ST	Steelwork
%R	6	MA	Masonry
%R	7	RF	Roofing
%R	8	GL	Glazing
%R	9	PL	Plumbing
%R	10	EL	Electrical
%R	11	HV	HVAC
%R	12	FP	Fire protection
%R	13	DW	Drywall
%R	14	FI	Finishes
%T	ACTVTYPE
%F	actv_code_type_id	actv_code_type
%R	1	Phase
%T	TASK
%F	task_id	proj_id	wbs_id	clndr_id	task_type	status_code	complete_pct_type	task_code	task_name	target_drtn_hr_cnt	remain_drtn_hr_cnt	total_float_hr_cnt	act_start_date	act_end_date	restart_date	reend_date
%R	1	1	2	1	TT_Mile	TK_Complete	CP_Drtn	PR-110	Notice to proceed	0	0		2026-08-03 07:00	2026-08-03 07:00
%R	2	1	2	1	TT_Task	TK_Complete	CP_Drtn	PR-120	Mobilize and fence the site	40	0		2026-08-03 07:00	2026-08-07 15:00
%R	3	1	2	1	TT_Task	TK_Complete	CP_Drtn	PR-130	Approve rebar shop drawings	120	0		2026-08-03 07:00	2026-08-21 15:00
%R	4	1	2	1	TT_Task	TK_Complete	CP_Drtn	PR-140	Approve window shop drawings	200	0		2026-08-10 07:00	2026-09-14 15:00
%R	5	1	2	1	TT_Task	TK_Complete	CP_Drtn	PR-150	Fabricate and deliver windows	520	0		2026-09-15 07:00	2026-12-16 15:00
%R	6	1	2	1	TT_Task	TK_Complete	CP_Drtn	PR-160	Approve air handler submittals	160	0		2026-08-10 07:00	2026-09-04 15:00
%R	7	1	2	1	TT_Task	TK_Active	CP_Drtn	PR-170	Fabricate and deliver air handlers	800	168	696	2026-09-08 07:00		2027-01-04 07:00	2027-02-02 15:00
%R	8	1	2	1	TT_Task	TK_Complete	CP_Drtn	PR-180	Approve switchgear submittals	160	0		2026-08-10 07:00	2026-09-04 15:00
%R	9	1	2	1	TT_Task	TK_Active	CP_Drtn	PR-190	Fabricate and deliver switchgear	880	248	384	2026-09-08 07:00		2027-01-04 07:00	2027-02-16 15:00
%R	10	1	2	1	TT_Task	TK_Complete	CP_Drtn	PR-200	Fabricate stairs and canopy steel	480	0		2026-08-24 07:00	2026-11-16 15:00
%R	11	1	2	1	TT_Task	TK_Complete	CP_Drtn	PR-210	Approve elevator submittals	160	0		2026-09-08 07:00	2026-10-05 15:00
%R	12	1	2	1	TT_Task	TK_Active	CP_Drtn	PR-220	Fabricate and deliver elevator	880	408	416	2026-10-06 07:00		2027-01-04 07:00	2027-03-16 15:00
%R	13	1	2	1	TT_Task	TK_Active	CP_Drtn	PR-230	Build and approve facade mock-up	80	16	696	2026-12-03 07:00			2026-12-16 15:00
%R	14	1	4	2	TT_Task	TK_Complete	CP_Drtn	EN-110	Clear site and strip topsoil	40	0		2026-08-08 07:00	2026-08-13 15:00
%R	15	1	4	1	TT_Task	TK_Complete	CP_Drtn	EN-120	Temporary power and water	40	0		2026-08-10 07:00	2026-08-14 15:00
%R	16	1	4	2	TT_Task	TK_Complete	CP_Drtn	EN-130	Bulk excavation	80	0		2026-08-14 07:00	2026-08-25 15:00
%R	17	1	4	2	TT_Task	TK_Complete	CP_Drtn	EN-140	Storm drainage and detention tank	160	0		2026-08-26 07:00	2026-09-18 15:00
%R	18	1	4	1	TT_Task	TK_Complete	CP_Drtn	EN-150	Erect tower crane	32	0		2026-08-26 07:00	2026-08-31 15:00
%R	19	1	4	1	TT_Task	TK_Complete	CP_Drtn	EN-160	Water and sewer connections	96	0		2026-11-17 07:00	2026-12-04 15:00
%R	20	1	4	1	TT_Task	TK_Active	CP_Drtn	EN-170	Primary power duct bank	80	32	784	2026-12-07 07:00			2026-12-18 15:00
%R	21	1	6	2	TT_Task	TK_Complete	CP_Drtn	FD-110	Excavate footings	48	0		2026-08-26 07:00	2026-09-01 15:00
%R	22	1	6	2	TT_Task	TK_Complete	CP_Drtn	FD-120	Fix rebar to footings	64	0		2026-08-29 07:00	2026-09-08 15:00
%R	23	1	6	2	TT_Task	TK_Complete	CP_Drtn	FD-130	Pour footings	32	0		2026-09-09 07:00	2026-09-12 15:00
%R	24	1	6	2	TT_Task	TK_Complete	CP_Drtn	FD-140	Form and pour elevator pit	48	0		2026-09-14 07:00	2026-09-19 15:00
%R	25	1	6	2	TT_Task	TK_Complete	CP_Drtn	FD-150	Form and pour foundation walls	80	0		2026-09-14 07:00	2026-09-24 15:00
%R	26	1	6	1	TT_Task	TK_Complete	CP_Drtn	FD-160	Waterproof foundation walls	40	0		2026-09-25 07:00	2026-10-01 15:00
%R	27	1	6	1	TT_Task	TK_Complete	CP_Drtn	FD-170	Under-slab plumbing	56	0		2026-09-25 07:00	2026-10-05 15:00
%R	28	1	6	1	TT_Task	TK_Complete	CP_Drtn	FD-180	Under-slab conduit	40	0		2026-09-25 07:00	2026-10-01 15:00
%R	29	1	6	2	TT_Task	TK_Complete	CP_Drtn	FD-190	Backfill and compact	40	0		2026-10-06 07:00	2026-10-10 15:00
%R	30	1	6	2	TT_Task	TK_Complete	CP_Drtn	FD-200	Pour slab on grade	32	0		2026-10-12 07:00	2026-10-15 15:00
%R	31	1	6	1	TT_FinMile	TK_Complete	CP_Drtn	FD-210	Foundations complete	0	0		2026-10-15 15:00	2026-10-15 15:00
%R	32	1	8	2	TT_Task	TK_Complete	CP_Drtn	F2-110	Form and pour columns and core	48	0		2026-10-16 07:00	2026-10-22 15:00
%R	33	1	8	2	TT_Task	TK_Complete	CP_Drtn	F2-120	Erect deck formwork	56	0		2026-10-23 07:00	2026-10-30 15:00
%R	34	1	8	2	TT_Task	TK_Complete	CP_Drtn	F2-130	Fix deck rebar	40	0		2026-10-31 07:00	2026-11-05 15:00
%R	35	1	8	1	TT_Task	TK_Complete	CP_Drtn	F2-140	Set sleeves and embeds	24	0		2026-11-02 07:00	2026-11-04 15:00
%R	36	1	8	2	TT_Task	TK_Complete	CP_Drtn	F2-150	Pour deck	16	0		2026-11-06 07:00	2026-11-07 15:00
%R	37	1	8	3	TT_Task	TK_Complete	CP_Drtn	F2-160	Cure deck	56	0		2026-11-08 07:00	2026-11-14 15:00
%R	38	1	8	2	TT_Task	TK_Complete	CP_Drtn	F2-170	Strip forms and reshore	32	0		2026-11-16 07:00	2026-11-19 15:00
%R	39	1	9	2	TT_Task	TK_Complete	CP_Drtn	F3-110	Form and pour columns and core	48	0		2026-11-16 07:00	2026-11-21 15:00
%R	40	1	9	2	TT_Task	TK_Complete	CP_Drtn	F3-120	Erect deck formwork	56	0		2026-11-23 07:00	2026-12-02 15:00
%R	41	1	9	2	TT_Task	TK_Complete	CP_Drtn	F3-130	Fix deck rebar	40	0		2026-12-03 07:00	2026-12-08 15:00
%R	42	1	9	1	TT_Task	TK_Complete	CP_Drtn	F3-140	Set sleeves and embeds	24	0		2026-12-04 07:00	2026-12-08 15:00
%R	43	1	9	2	TT_Task	TK_Complete	CP_Drtn	F3-150	Pour deck	16	0		2026-12-09 07:00	2026-12-10 15:00
%R	44	1	9	3	TT_Task	TK_Complete	CP_Drtn	F3-160	Cure deck	56	0		2026-12-11 07:00	2026-12-17 15:00
%R	45	1	9	2	TT_Task	TK_Complete	CP_Drtn	F3-170	Strip forms and reshore	32	0		2026-12-18 07:00	2026-12-22 15:00
%R	46	1	10	2	TT_Task	TK_Complete	CP_Drtn	F4-110	Form and pour columns and core	48	0		2026-12-18 07:00	2026-12-28 15:00
%R	47	1	10	2	TT_Task	TK_Active	CP_Drtn	F4-120	Erect deck formwork	56	24	0	2026-12-29 07:00		2027-01-04 07:00	2027-01-06 15:00
%R	48	1	10	2	TT_Task	TK_NotStart	CP_Drtn	F4-130	Fix deck rebar	40	40	0			2027-01-07 07:00	2027-01-12 15:00
%R	49	1	10	1	TT_Task	TK_NotStart	CP_Drtn	F4-140	Set sleeves and embeds	24	24	0			2027-01-08 07:00	2027-01-12 15:00
%R	50	1	10	2	TT_Task	TK_NotStart	CP_Drtn	F4-150	Pour deck	16	16	0			2027-01-13 07:00	2027-01-14 15:00
%R	51	1	10	3	TT_Task	TK_NotStart	CP_Drtn	F4-160	Cure deck	56	56	0			2027-01-15 07:00	2027-01-21 15:00
%R	52	1	10	2	TT_Task	TK_NotStart	CP_Drtn	F4-170	Strip forms and reshore	32	32	0			2027-01-22 07:00	2027-01-26 15:00
%R	53	1	10	1	TT_FinMile	TK_NotStart	CP_Drtn	F4-180	Structure topped out	0	0	192			2027-01-14 15:00	2027-01-14 15:00
%R	54	1	11	1	TT_Task	TK_Active	CP_Drtn	SR-110	Install east stair	64	24	912	2026-12-23 07:00		2027-01-04 07:00	2027-01-06 15:00
%R	55	1	11	1	TT_Task	TK_NotStart	CP_Drtn	SR-120	Install west stair	64	64	808			2027-01-27 07:00	2027-02-05 15:00
%R	56	1	13	1	TT_Mile	TK_NotStart	CP_Drtn	RF-110	Roof released to trades	0	0	160			2027-01-22 07:00	2027-01-22 07:00
%R	57	1	13	1	TT_Task	TK_NotStart	CP_Drtn	RF-120	Build parapets and curbs	64	64	160			2027-01-22 07:00	2027-02-02 15:00
%R	58	1	13	1	TT_Task	TK_NotStart	CP_Drtn	RF-130	Install roof drains	32	32	168			2027-01-27 07:00	2027-02-01 15:00
%R	59	1	13	1	TT_Task	TK_NotStart	CP_Drtn	RF-140	Lay insulation and membrane	96	96	160			2027-02-03 07:00	2027-02-18 15:00
%R	60	1	13	1	TT_Task	TK_NotStart	CP_Drtn	RF-150	Lift and set air handlers	24	24	600			2027-02-19 07:00	2027-02-23 15:00
%R	61	1	13	1	TT_Task	TK_NotStart	CP_Drtn	RF-160	Flashings and copings	64	64	840			2027-02-24 07:00	2027-03-05 15:00
%R	62	1	13	1	TT_Task	TK_NotStart	CP_Drtn	RF-170	Dismantle tower crane	24	24	712			2027-02-24 07:00	2027-02-26 15:00
%R	63	1	14	1	TT_Task	TK_Active	CP_Drtn	NE-110	Lay block backup wall	144	104	24	2026-12-23 07:00		2027-01-04 07:00	2027-01-21 15:00
%R	64	1	14	1	TT_Task	TK_NotStart	CP_Drtn	NE-120	Apply air barrier	56	56	72			2027-01-22 07:00	2027-02-01 15:00
%R	65	1	14	1	TT_Task	TK_NotStart	CP_Drtn	NE-130	Install windows	96	96	72			2027-02-02 07:00	2027-02-17 15:00
%R	66	1	14	1	TT_Task	TK_NotStart	CP_Drtn	NE-140	Lay face brick	176	176	464			2027-02-02 07:00	2027-03-03 15:00
%R	67	1	14	1	TT_Task	TK_NotStart	CP_Drtn	NE-150	Seal joints and wash down	48	48	640			2027-03-04 07:00	2027-03-11 15:00
%R	68	1	15	1	TT_Task	TK_NotStart	CP_Drtn	SO-110	Lay block backup wall	144	144	0			2027-01-27 07:00	2027-02-19 15:00
%R	69	1	15	1	TT_Task	TK_NotStart	CP_Drtn	SO-120	Apply air barrier	56	56	0			2027-02-22 07:00	2027-03-02 15:00
%R	70	1	15	1	TT_Task	TK_NotStart	CP_Drtn	SO-130	Install windows	96	96	0			2027-03-03 07:00	2027-03-18 15:00
%R	71	1	15	1	TT_Task	TK_NotStart	CP_Drtn	SO-140	Lay face brick	176	176	464			2027-03-04 07:00	2027-04-02 15:00
%R	72	1	15	1	TT_Task	TK_NotStart	CP_Drtn	SO-150	Seal joints and wash down	48	48	464			2027-04-05 07:00	2027-04-12 15:00
%R	73	1	15	1	TT_FinMile	TK_NotStart	CP_Drtn	SO-160	Building weathertight	0	0	0			2027-03-18 15:00	2027-03-18 15:00
%R	74	1	17	1	TT_Task	TK_Complete	CP_Drtn	L1-110	Lay out partitions	24	0		2026-12-02 07:00	2026-12-04 15:00
%R	75	1	17	1	TT_Task	TK_Complete	CP_Drtn	L1-120	Hang main ductwork	112	0		2026-12-07 07:00	2026-12-28 15:00
%R	76	1	17	1	TT_Task	TK_Complete	CP_Drtn	L1-130	Sprinkler mains and branches	80	0		2026-12-15 07:00	2026-12-30 15:00
%R	77	1	17	1	TT_Task	TK_Active	CP_Drtn	L1-140	Frame stud partitions	96	40	304	2026-12-21 07:00		2027-01-04 07:00	2027-01-08 15:00
%R	78	1	17	1	TT_Task	TK_Active	CP_Drtn	L1-150	Plumbing rough-in	112	104	320	2026-12-31 07:00		2027-01-04 07:00	2027-01-21 15:00
%R	79	1	17	1	TT_Task	TK_Active	CP_Drtn	L1-160	Electrical rough-in	128	120	304	2026-12-31 07:00		2027-01-04 07:00	2027-01-25 15:00
%R	80	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-170	Data and nurse call cabling	64	64	304			2027-01-13 07:00	2027-01-25 15:00
%R	81	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-180	Firestop penetrations	32	32	320			2027-01-15 07:00	2027-01-21 15:00
%R	82	1	17	1	TT_FinMile	TK_NotStart	CP_Drtn	L1-190	In-wall inspection passed	0	0	304			2027-01-25 15:00	2027-01-25 15:00
%R	83	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-200	Hang and tape drywall	128	128	0			2027-03-19 07:00	2027-04-09 15:00
%R	84	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-210	Prime and paint	72	72	96			2027-04-12 07:00	2027-04-22 15:00
%R	85	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-220	Ceiling grid	56	56	96			2027-04-23 07:00	2027-05-03 15:00
%R	86	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-230	Lights and devices	80	80	96			2027-05-04 07:00	2027-05-17 15:00
%R	87	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-240	Diffusers and sprinkler heads	48	48	288			2027-05-04 07:00	2027-05-11 15:00
%R	88	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-250	Lay flooring	80	80	152			2027-05-04 07:00	2027-05-17 15:00
%R	89	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-260	Casework and doors	80	80	152			2027-05-18 07:00	2027-06-01 15:00
%R	90	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-270	Set plumbing fixtures	40	40	312			2027-06-02 07:00	2027-06-08 15:00
%R	91	1	17	1	TT_Task	TK_NotStart	CP_Drtn	L1-280	Ceiling tiles	32	32	256			2027-05-18 07:00	2027-05-21 15:00
%R	92	1	18	1	TT_Task	TK_Complete	CP_Drtn	L2-110	Lay out partitions	24	0		2026-12-23 07:00	2026-12-29 15:00
%R	93	1	18	1	TT_Task	TK_Active	CP_Drtn	L2-120	Hang main ductwork	112	96	312	2026-12-30 07:00		2027-01-04 07:00	2027-01-20 15:00
%R	94	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-130	Sprinkler mains and branches	80	80	408			2027-01-08 07:00	2027-01-22 15:00
%R	95	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-140	Frame stud partitions	96	96	312			2027-01-14 07:00	2027-02-01 15:00
%R	96	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-150	Plumbing rough-in	112	112	328			2027-01-25 07:00	2027-02-11 15:00
%R	97	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-160	Electrical rough-in	128	128	304			2027-01-26 07:00	2027-02-16 15:00
%R	98	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-170	Data and nurse call cabling	64	64	304			2027-02-05 07:00	2027-02-16 15:00
%R	99	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-180	Firestop penetrations	32	32	328			2027-02-08 07:00	2027-02-11 15:00
%R	100	1	18	1	TT_FinMile	TK_NotStart	CP_Drtn	L2-190	In-wall inspection passed	0	0	304			2027-02-16 15:00	2027-02-16 15:00
%R	101	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-200	Hang and tape drywall	128	128	0			2027-04-12 07:00	2027-05-03 15:00
%R	102	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-210	Prime and paint	72	72	48			2027-05-04 07:00	2027-05-14 15:00
%R	103	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-220	Ceiling grid	56	56	48			2027-05-17 07:00	2027-05-25 15:00
%R	104	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-230	Lights and devices	80	80	48			2027-05-26 07:00	2027-06-09 15:00
%R	105	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-240	Diffusers and sprinkler heads	48	48	160			2027-05-26 07:00	2027-06-03 15:00
%R	106	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-250	Lay flooring	80	80	104			2027-05-26 07:00	2027-06-09 15:00
%R	107	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-260	Casework and doors	80	80	104			2027-06-10 07:00	2027-06-23 15:00
%R	108	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-270	Set plumbing fixtures	40	40	184			2027-06-24 07:00	2027-06-30 15:00
%R	109	1	18	1	TT_Task	TK_NotStart	CP_Drtn	L2-280	Ceiling tiles	32	32	128			2027-06-10 07:00	2027-06-15 15:00
%R	110	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-110	Lay out partitions	24	24	272			2027-01-27 07:00	2027-01-29 15:00
%R	111	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-120	Hang main ductwork	112	112	272			2027-02-01 07:00	2027-02-18 15:00
%R	112	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-130	Sprinkler mains and branches	80	80	368			2027-02-09 07:00	2027-02-22 15:00
%R	113	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-140	Frame stud partitions	96	96	272			2027-02-15 07:00	2027-03-02 15:00
%R	114	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-150	Plumbing rough-in	112	112	288			2027-02-23 07:00	2027-03-12 15:00
%R	115	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-160	Electrical rough-in	128	128	272			2027-02-23 07:00	2027-03-16 15:00
%R	116	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-170	Data and nurse call cabling	64	64	272			2027-03-05 07:00	2027-03-16 15:00
%R	117	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-180	Firestop penetrations	32	32	288			2027-03-09 07:00	2027-03-12 15:00
%R	118	1	19	1	TT_FinMile	TK_NotStart	CP_Drtn	L3-190	In-wall inspection passed	0	0	272			2027-03-16 15:00	2027-03-16 15:00
%R	119	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-200	Hang and tape drywall	128	128	0			2027-05-04 07:00	2027-05-25 15:00
%R	120	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-210	Prime and paint	72	72	0			2027-05-26 07:00	2027-06-08 15:00
%R	121	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-220	Ceiling grid	56	56	0			2027-06-09 07:00	2027-06-17 15:00
%R	122	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-230	Lights and devices	80	80	0			2027-06-18 07:00	2027-07-01 15:00
%R	123	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-240	Diffusers and sprinkler heads	48	48	32			2027-06-18 07:00	2027-06-25 15:00
%R	124	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-250	Lay flooring	80	80	56			2027-06-18 07:00	2027-07-01 15:00
%R	125	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-260	Casework and doors	80	80	56			2027-07-02 07:00	2027-07-16 15:00
%R	126	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-270	Set plumbing fixtures	40	40	56			2027-07-19 07:00	2027-07-23 15:00
%R	127	1	19	1	TT_Task	TK_NotStart	CP_Drtn	L3-280	Ceiling tiles	32	32	0			2027-07-02 07:00	2027-07-08 15:00
%R	128	1	20	2	TT_Task	TK_Complete	CP_Drtn	BS-110	Pour equipment pads	24	0		2026-12-23 07:00	2026-12-29 15:00
%R	129	1	20	1	TT_Task	TK_Active	CP_Drtn	BS-120	Build electrical room walls	48	32	600	2026-12-30 07:00		2027-01-04 07:00	2027-01-07 15:00
%R	130	1	20	1	TT_Task	TK_Active	CP_Drtn	BS-130	Temporary heat and enclosures	64	16	568	2026-11-20 07:00			2026-12-03 15:00
%R	131	1	20	1	TT_Task	TK_NotStart	CP_Drtn	BS-140	Gas service and meter	64	64	624			2027-01-22 07:00	2027-02-02 15:00
%R	132	1	20	1	TT_Task	TK_NotStart	CP_Drtn	BS-150	Pipe risers	120	120	640			2027-01-27 07:00	2027-02-16 15:00
%R	133	1	20	1	TT_Task	TK_NotStart	CP_Drtn	BS-160	Set boilers and pumps	96	96	528			2027-02-19 07:00	2027-03-08 15:00
%R	134	1	20	1	TT_Task	TK_NotStart	CP_Drtn	BS-170	Install switchgear	96	96	368			2027-02-19 07:00	2027-03-08 15:00
%R	135	1	20	1	TT_Task	TK_NotStart	CP_Drtn	BS-180	Pull feeders	96	96	368			2027-03-09 07:00	2027-03-24 15:00
%R	136	1	20	1	TT_FinMile	TK_NotStart	CP_Drtn	BS-190	Permanent power on	0	0	368			2027-03-24 15:00	2027-03-24 15:00
%R	137	1	20	1	TT_Task	TK_NotStart	CP_Drtn	BS-200	Install elevator	320	320	368			2027-03-25 07:00	2027-05-19 15:00
%R	138	1	20	1	TT_Task	TK_NotStart	CP_Drtn	BS-210	Connect air handlers and controls	160	160	432			2027-03-25 07:00	2027-04-21 15:00
%R	139	1	5	1	TT_Task	TK_NotStart	CP_Drtn	EX-110	Erect entrance canopy	64	64	520			2027-04-05 07:00	2027-04-14 15:00
%R	140	1	5	2	TT_Task	TK_NotStart	CP_Drtn	EX-120	Fine grade and stone base	80	80	560			2027-04-13 07:00	2027-04-23 15:00
%R	141	1	5	2	TT_Task	TK_NotStart	CP_Drtn	EX-130	Curbs and sidewalks	96	96	560			2027-04-24 07:00	2027-05-07 15:00
%R	142	1	5	2	TT_Task	TK_NotStart	CP_Drtn	EX-140	Pave and stripe parking	64	64	560			2027-05-08 07:00	2027-05-17 15:00
%R	143	1	5	1	TT_Task	TK_NotStart	CP_Drtn	EX-150	Planting and site signs	96	96	464			2027-05-18 07:00	2027-06-03 15:00
%R	144	1	21	1	TT_Task	TK_NotStart	CP_Drtn	CX-110	Start up and balance HVAC	96	96	0			2027-07-09 07:00	2027-07-26 15:00
%R	145	1	21	1	TT_Task	TK_NotStart	CP_Drtn	CX-120	Test fire alarm and sprinklers	48	48	0			2027-07-27 07:00	2027-08-03 15:00
%R	146	1	21	1	TT_Task	TK_NotStart	CP_Drtn	CX-130	Punch list	96	96	0			2027-08-04 07:00	2027-08-19 15:00
%R	147	1	21	1	TT_Task	TK_NotStart	CP_Drtn	CX-140	Final clean	32	32	0			2027-08-20 07:00	2027-08-25 15:00
%R	148	1	21	1	TT_Task	TK_NotStart	CP_Drtn	CX-150	Occupancy inspections	32	32	0			2027-08-26 07:00	2027-08-31 15:00
%R	149	1	21	1	TT_FinMile	TK_NotStart	CP_Drtn	CX-160	Substantial completion	0	0	0			2027-08-31 15:00	2027-08-31 15:00
%T	ACTVCODE
%F	actv_code_id	actv_code_type_id	short_name	actv_code_name
%R	1	1	PROC	Procurement
%R	2	1	SITE	Site work
%R	3	1	STRU	Structure
%R	4	1	ENVE	Envelope
%R	5	1	INTE	Interiors
%R	6	1	SERV	Services
%R	7	1	HAND	Handover
%T	TASKMEMO
%F	memo_id	task_id	memo_type_id	task_memo
%R	1	13	2	<p>The architect rejected the mortar color. A second panel is ready for review.</p>
%R	2	130	2	<p>Two of six heaters are still to come from the rental yard.</p>
%R	3	20	2	<p>Rock at the road crossing. A breaker is booked for the first week of January.</p>
%R	4	54	1	<p>The east side has no access while the top flight is lifted in.</p>
%R	5	50	1	<p>Pump on the north road from 06:00. Keep blankets and heaters ready below 40 F.</p>
%R	6	52	1	<p>Strip only after the cylinders reach 75% of design strength.</p>
%R	7	60	1	<p>Needs the crane all day. Close the east gate during lifts.</p>
%R	8	59	1	<p>Hot work permit each day, with a fire watch for one hour after.</p>
%R	9	82	1	<p>Call the inspector 48 hours ahead. Photograph every wall before closing it.</p>
%R	10	63	1	<p>Heat the enclosure overnight while frost is forecast.</p>
%R	11	77	1	<p>The imaging room takes heavier studs for its lead-lined board.</p>
%T	TASKPRED
%F	task_id	pred_task_id	pred_type	lag_hr_cnt
%R	2	1	PR_FS	0
%R	3	1	PR_FS	0
%R	4	2	PR_FS	0
%R	5	4	PR_FS	0
%R	6	2	PR_FS	0
%R	7	6	PR_FS	0
%R	8	2	PR_FS	0
%R	9	8	PR_FS	0
%R	10	3	PR_FS	0
%R	11	8	PR_FS	0
%R	12	11	PR_FS	0
%R	13	4	PR_FS	440
%R	14	2	PR_FS	0
%R	15	2	PR_FS	0
%R	16	14	PR_FS	0
%R	17	16	PR_FS	0
%R	18	16	PR_FS	0
%R	18	15	PR_FS	0
%R	19	17	PR_FS	400
%R	20	19	PR_FS	0
%R	21	16	PR_FS	0
%R	22	21	PR_SS	24
%R	22	3	PR_FS	0
%R	23	22	PR_FS	0
%R	23	18	PR_FS	0
%R	24	23	PR_FS	0
%R	25	23	PR_FS	0
%R	26	25	PR_FS	0
%R	26	24	PR_FS	0
%R	27	25	PR_FS	0
%R	28	25	PR_FS	0
%R	29	26	PR_FS	0
%R	29	27	PR_FS	0
%R	29	28	PR_FS	0
%R	30	29	PR_FS	0
%R	31	30	PR_FS	0
%R	32	31	PR_FS	0
%R	33	32	PR_FS	0
%R	34	33	PR_FS	0
%R	35	34	PR_SS	8
%R	36	34	PR_FS	0
%R	36	35	PR_FS	0
%R	37	36	PR_FS	0
%R	38	37	PR_FS	0
%R	39	37	PR_FS	0
%R	40	39	PR_FS	0
%R	41	40	PR_FS	0
%R	42	41	PR_SS	8
%R	43	41	PR_FS	0
%R	43	42	PR_FS	0
%R	44	43	PR_FS	0
%R	45	44	PR_FS	0
%R	46	44	PR_FS	0
%R	47	46	PR_FS	0
%R	48	47	PR_FS	0
%R	49	48	PR_SS	8
%R	50	48	PR_FS	0
%R	50	49	PR_FS	0
%R	51	50	PR_FS	0
%R	52	51	PR_FS	0
%R	53	50	PR_FS	0
%R	54	45	PR_FS	0
%R	54	10	PR_FS	0
%R	55	54	PR_FS	0
%R	55	52	PR_FS	0
%R	56	51	PR_FS	0
%R	56	53	PR_FS	0
%R	57	56	PR_FS	0
%R	58	52	PR_FS	0
%R	59	57	PR_FS	0
%R	59	58	PR_FS	0
%R	60	59	PR_FS	0
%R	60	7	PR_FS	0
%R	61	60	PR_FS	0
%R	62	60	PR_FS	0
%R	62	55	PR_FS	0
%R	63	45	PR_FS	0
%R	64	63	PR_FS	0
%R	65	64	PR_FS	0
%R	65	5	PR_FS	0
%R	66	64	PR_FS	0
%R	66	13	PR_FS	0
%R	67	66	PR_FS	0
%R	67	65	PR_FS	0
%R	68	63	PR_FS	0
%R	68	52	PR_FS	0
%R	69	68	PR_FS	0
%R	70	69	PR_FS	0
%R	70	65	PR_FS	0
%R	71	69	PR_FS	0
%R	71	66	PR_FS	0
%R	72	71	PR_FS	0
%R	72	70	PR_FS	0
%R	73	70	PR_FS	0
%R	73	59	PR_FS	0
%R	74	38	PR_FS	64
%R	75	74	PR_FS	0
%R	76	75	PR_SS	48
%R	77	75	PR_SS	80
%R	78	77	PR_SS	48
%R	79	77	PR_SS	48
%R	80	79	PR_SS	64
%R	81	78	PR_SS	80
%R	81	76	PR_FS	0
%R	82	80	PR_FS	0
%R	82	81	PR_FS	0
%R	82	78	PR_FS	0
%R	82	79	PR_FS	0
%R	82	76	PR_FS	0
%R	82	77	PR_FS	0
%R	82	75	PR_FS	0
%R	83	82	PR_FS	0
%R	83	73	PR_FS	0
%R	83	130	PR_FS	0
%R	84	83	PR_FS	0
%R	85	84	PR_FS	0
%R	86	85	PR_FS	0
%R	87	85	PR_FS	0
%R	88	85	PR_FS	0
%R	89	88	PR_FS	0
%R	90	89	PR_FS	0
%R	91	86	PR_FS	0
%R	91	87	PR_FS	0
%R	92	45	PR_FS	0
%R	92	74	PR_FS	0
%R	93	92	PR_FS	0
%R	93	75	PR_FS	0
%R	94	93	PR_SS	48
%R	94	76	PR_FS	0
%R	95	93	PR_SS	80
%R	95	77	PR_FS	0
%R	96	95	PR_SS	48
%R	96	78	PR_FS	0
%R	97	95	PR_SS	48
%R	97	79	PR_FS	0
%R	98	97	PR_SS	64
%R	98	80	PR_FS	0
%R	99	96	PR_SS	80
%R	99	94	PR_FS	0
%R	100	98	PR_FS	0
%R	100	99	PR_FS	0
%R	100	96	PR_FS	0
%R	100	97	PR_FS	0
%R	100	94	PR_FS	0
%R	100	95	PR_FS	0
%R	100	93	PR_FS	0
%R	101	100	PR_FS	0
%R	101	73	PR_FS	0
%R	101	130	PR_FS	0
%R	101	83	PR_FS	0
%R	102	101	PR_FS	0
%R	102	84	PR_FS	0
%R	103	102	PR_FS	0
%R	104	103	PR_FS	0
%R	104	86	PR_FS	0
%R	105	103	PR_FS	0
%R	106	103	PR_FS	0
%R	106	88	PR_FS	0
%R	107	106	PR_FS	0
%R	107	89	PR_FS	0
%R	108	107	PR_FS	0
%R	109	104	PR_FS	0
%R	109	105	PR_FS	0
%R	110	52	PR_FS	0
%R	110	92	PR_FS	0
%R	111	110	PR_FS	0
%R	111	93	PR_FS	0
%R	112	111	PR_SS	48
%R	112	94	PR_FS	0
%R	113	111	PR_SS	80
%R	113	95	PR_FS	0
%R	114	113	PR_SS	48
%R	114	96	PR_FS	0
%R	115	113	PR_SS	48
%R	115	97	PR_FS	0
%R	116	115	PR_SS	64
%R	116	98	PR_FS	0
%R	117	114	PR_SS	80
%R	117	112	PR_FS	0
%R	118	116	PR_FS	0
%R	118	117	PR_FS	0
%R	118	114	PR_FS	0
%R	118	115	PR_FS	0
%R	118	112	PR_FS	0
%R	118	113	PR_FS	0
%R	118	111	PR_FS	0
%R	119	118	PR_FS	0
%R	119	73	PR_FS	0
%R	119	130	PR_FS	0
%R	119	101	PR_FS	0
%R	120	119	PR_FS	0
%R	120	102	PR_FS	0
%R	121	120	PR_FS	0
%R	122	121	PR_FS	0
%R	122	104	PR_FS	0
%R	123	121	PR_FS	0
%R	124	121	PR_FS	0
%R	124	106	PR_FS	0
%R	125	124	PR_FS	0
%R	125	107	PR_FS	0
%R	126	125	PR_FS	0
%R	127	122	PR_FS	0
%R	127	123	PR_FS	0
%R	128	45	PR_FS	0
%R	129	128	PR_FS	0
%R	130	38	PR_FS	0
%R	131	19	PR_FS	240
%R	132	52	PR_FS	0
%R	133	128	PR_FS	0
%R	133	59	PR_FS	0
%R	133	131	PR_FS	0
%R	134	129	PR_FS	0
%R	134	9	PR_FS	0
%R	134	59	PR_FS	0
%R	135	134	PR_FS	0
%R	135	20	PR_FS	0
%R	136	135	PR_FS	0
%R	137	136	PR_FS	0
%R	137	73	PR_FS	0
%R	137	12	PR_FS	0
%R	138	60	PR_FS	0
%R	138	136	PR_FS	0
%R	138	132	PR_FS	0
%R	138	133	PR_FS	0
%R	139	71	PR_FS	0
%R	139	62	PR_FS	0
%R	140	72	PR_FS	0
%R	140	67	PR_FS	0
%R	140	62	PR_FS	0
%R	140	20	PR_FS	0
%R	141	140	PR_FS	0
%R	141	139	PR_FS	0
%R	142	141	PR_FS	0
%R	143	142	PR_FS	0
%R	144	138	PR_FS	0
%R	144	91	PR_FS	0
%R	144	109	PR_FS	0
%R	144	127	PR_FS	0
%R	145	144	PR_FS	0
%R	145	137	PR_FS	0
%R	146	90	PR_FS	0
%R	146	108	PR_FS	0
%R	146	126	PR_FS	0
%R	146	145	PR_FS	0
%R	146	61	PR_FS	0
%R	147	146	PR_FS	0
%R	148	147	PR_FS	0
%R	148	143	PR_FS	0
%R	149	148	PR_FS	0
%T	TASKRSRC
%F	task_id	rsrc_id
%R	2	1
%R	3	1
%R	3	3
%R	4	1
%R	4	8
%R	5	8
%R	6	1
%R	6	11
%R	7	11
%R	8	1
%R	8	10
%R	9	10
%R	10	5
%R	11	1
%R	12	1
%R	13	6
%R	13	8
%R	14	2
%R	15	10
%R	15	9
%R	16	2
%R	17	2
%R	17	9
%R	18	1
%R	19	9
%R	20	10
%R	21	2
%R	22	3
%R	23	4
%R	24	4
%R	25	4
%R	25	3
%R	26	7
%R	27	9
%R	28	10
%R	29	2
%R	30	4
%R	32	4
%R	32	3
%R	33	4
%R	34	3
%R	35	9
%R	35	10
%R	36	4
%R	38	4
%R	39	4
%R	39	3
%R	40	4
%R	41	3
%R	42	9
%R	42	10
%R	43	4
%R	45	4
%R	46	4
%R	46	3
%R	47	4
%R	48	3
%R	49	9
%R	49	10
%R	50	4
%R	52	4
%R	54	5
%R	55	5
%R	57	6
%R	58	9
%R	59	7
%R	60	11
%R	61	7
%R	62	1
%R	63	6
%R	64	7
%R	65	8
%R	66	6
%R	67	8
%R	68	6
%R	69	7
%R	70	8
%R	71	6
%R	72	8
%R	74	13
%R	75	11
%R	76	12
%R	77	13
%R	78	9
%R	79	10
%R	80	10
%R	81	12
%R	83	13
%R	84	14
%R	85	13
%R	86	10
%R	87	11
%R	87	12
%R	88	14
%R	89	14
%R	90	9
%R	91	13
%R	92	13
%R	93	11
%R	94	12
%R	95	13
%R	96	9
%R	97	10
%R	98	10
%R	99	12
%R	101	13
%R	102	14
%R	103	13
%R	104	10
%R	105	11
%R	105	12
%R	106	14
%R	107	14
%R	108	9
%R	109	13
%R	110	13
%R	111	11
%R	112	12
%R	113	13
%R	114	9
%R	115	10
%R	116	10
%R	117	12
%R	119	13
%R	120	14
%R	121	13
%R	122	10
%R	123	11
%R	123	12
%R	124	14
%R	125	14
%R	126	9
%R	127	13
%R	128	4
%R	129	6
%R	130	1
%R	131	9
%R	132	9
%R	133	11
%R	134	10
%R	135	10
%R	137	1
%R	138	11
%R	138	10
%R	139	5
%R	140	2
%R	141	4
%R	142	2
%R	143	1
%R	144	11
%R	145	12
%R	145	10
%R	146	1
%R	146	14
%R	147	1
%R	148	1
%T	TASKACTV
%F	task_id	actv_code_type_id	actv_code_id
%R	1	1	1
%R	2	1	1
%R	3	1	1
%R	4	1	1
%R	5	1	1
%R	6	1	1
%R	7	1	1
%R	8	1	1
%R	9	1	1
%R	10	1	1
%R	11	1	1
%R	12	1	1
%R	13	1	1
%R	14	1	2
%R	15	1	2
%R	16	1	2
%R	17	1	2
%R	18	1	2
%R	19	1	2
%R	20	1	2
%R	21	1	3
%R	22	1	3
%R	23	1	3
%R	24	1	3
%R	25	1	3
%R	26	1	3
%R	27	1	3
%R	28	1	3
%R	29	1	3
%R	30	1	3
%R	31	1	3
%R	32	1	3
%R	33	1	3
%R	34	1	3
%R	35	1	3
%R	36	1	3
%R	37	1	3
%R	38	1	3
%R	39	1	3
%R	40	1	3
%R	41	1	3
%R	42	1	3
%R	43	1	3
%R	44	1	3
%R	45	1	3
%R	46	1	3
%R	47	1	3
%R	48	1	3
%R	49	1	3
%R	50	1	3
%R	51	1	3
%R	52	1	3
%R	53	1	3
%R	54	1	3
%R	55	1	3
%R	56	1	4
%R	57	1	4
%R	58	1	4
%R	59	1	4
%R	60	1	4
%R	61	1	4
%R	62	1	4
%R	63	1	4
%R	64	1	4
%R	65	1	4
%R	66	1	4
%R	67	1	4
%R	68	1	4
%R	69	1	4
%R	70	1	4
%R	71	1	4
%R	72	1	4
%R	73	1	4
%R	74	1	5
%R	75	1	5
%R	76	1	5
%R	77	1	5
%R	78	1	5
%R	79	1	5
%R	80	1	5
%R	81	1	5
%R	82	1	5
%R	83	1	5
%R	84	1	5
%R	85	1	5
%R	86	1	5
%R	87	1	5
%R	88	1	5
%R	89	1	5
%R	90	1	5
%R	91	1	5
%R	92	1	5
%R	93	1	5
%R	94	1	5
%R	95	1	5
%R	96	1	5
%R	97	1	5
%R	98	1	5
%R	99	1	5
%R	100	1	5
%R	101	1	5
%R	102	1	5
%R	103	1	5
%R	104	1	5
%R	105	1	5
%R	106	1	5
%R	107	1	5
%R	108	1	5
%R	109	1	5
%R	110	1	5
%R	111	1	5
%R	112	1	5
%R	113	1	5
%R	114	1	5
%R	115	1	5
%R	116	1	5
%R	117	1	5
%R	118	1	5
%R	119	1	5
%R	120	1	5
%R	121	1	5
%R	122	1	5
%R	123	1	5
%R	124	1	5
%R	125	1	5
%R	126	1	5
%R	127	1	5
%R	128	1	6
%R	129	1	6
%R	130	1	6
%R	131	1	6
%R	132	1	6
%R	133	1	6
%R	134	1	6
%R	135	1	6
%R	136	1	6
%R	137	1	6
%R	138	1	6
%R	139	1	2
%R	140	1	2
%R	141	1	2
%R	142	1	2
%R	143	1	2
%R	144	1	7
%R	145	1	7
%R	146	1	7
%R	147	1	7
%R	148	1	7
%R	149	1	7
%E
`;

/** The sample is an invented three-story clinic, with its update of the week before. Both open through the real reader. */
export const SAMPLE_SCHEDULE = {
  fileName: 'Sample - Mill Creek Health Center.xer',
  text: TEXT,
  earlierText: earlierUpdateOf(TEXT),
};
