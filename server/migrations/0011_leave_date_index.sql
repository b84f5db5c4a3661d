-- With start_date in the index, a query for one day or month skips future leave without reading its rows.
drop index leave_requests_employee_index;
create index leave_requests_employee_index on leave_requests (employee_id, end_date, start_date);
