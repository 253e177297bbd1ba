-- For an added resident: a digest of the name, room and joining date as first entered. It lets an import
-- know their row after the name and phone are corrected and the room is changed.
ALTER TABLE bookings ADD COLUMN entered_as text;
