-- The day that a resident gave notice, from which the notice period counts.
ALTER TABLE bookings ADD COLUMN notice_given_on date;
